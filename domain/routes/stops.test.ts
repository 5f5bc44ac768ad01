import { moveStop } from './stops';

describe('moveStop', () => {
  it('moves a stop to a lower index', () => {
    expect(moveStop(['a', 'b', 'c'], 'c', 0)).toEqual(['c', 'a', 'b']);
  });

  it('moves a stop to a higher index', () => {
    expect(moveStop(['a', 'b', 'c'], 'a', 1)).toEqual(['b', 'a', 'c']);
  });
});
