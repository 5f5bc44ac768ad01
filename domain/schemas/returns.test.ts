import { createLineReturnSchema } from './returns';

it('reads an empty field as 0', () => {
  expect(createLineReturnSchema(4).validateSync({ sellable: '', damaged: '1,5' })).toEqual({
    sellable: 0,
    damaged: 1.5,
  });
});

it('accepts fractions that add up to exactly the returnable quantity', () => {
  expect(createLineReturnSchema(0.3).isValidSync({ sellable: '0.1', damaged: '0.2' })).toBe(true);
});

it.each([
  ['5', '', 'returns.validation.tooMany:4'],
  ['3', '1.001', 'returns.validation.tooMany:4'],
  ['-1', '', 'validation.count'],
  ['two', '1', 'validation.count'],
])('refuses sellable=%j with damaged=%j', (sellable, damaged, expectedMessage) => {
  expect(() => createLineReturnSchema(4).validateSync({ sellable, damaged })).toThrow(
    expectedMessage,
  );
});
