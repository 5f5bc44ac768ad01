import { formatCoordinate, parseCoordinate, parseCoordinatePair } from './coordinateInput';

describe('parseCoordinate', () => {
  it.each([
    ['-33.87', -33.87],
    ['−33.87', -33.87],
    ['21,54', 21.54],
    ['21.543333987654321', 21.543334],
    ['north', null],
  ])('parses %s as %s', (text, expected) => {
    expect(parseCoordinate(text)).toBe(expected);
  });
});

describe('parseCoordinatePair', () => {
  it.each([
    '21.54, -39.17',
    '21.54,-39.17',
    '21.54 -39.17',
    '(21.54, -39.17)',
    '21,54, -39,17',
    '21,54; -39,17',
    '٢١٫٥٤، -٣٩٫١٧',
  ])('parses %s', (text) => {
    expect(parseCoordinatePair(text)).toEqual({ lat: 21.54, lng: -39.17 });
  });

  it.each(['', '21.54', '21,54', '21.54, ', '21.54, east', '21.54, 39.17, 12'])(
    'returns null for "%s"',
    (text) => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );
});

describe('formatCoordinate', () => {
  it('uses no exponent for a value near zero', () => {
    expect(formatCoordinate(1e-7)).toBe('0');
  });
});
