import fc from 'fast-check';

import { createTextColumn, findMatchingRows } from './textColumn';

describe('findMatchingRows', () => {
  it('equals a scan of each delimited string', () => {
    const words = fc.string({ unit: fc.constantFrom('a', 'b'), minLength: 1, maxLength: 4 });
    fc.assert(
      fc.property(fc.array(words.map((word) => `|${word}|`)), words, (rows, substring) => {
        const expected = rows.flatMap((row, index) => (row.includes(substring) ? [index] : []));
        expect(findMatchingRows(createTextColumn(rows), substring)).toEqual(expected);
      }),
      { seed: 1 },
    );
  });
});
