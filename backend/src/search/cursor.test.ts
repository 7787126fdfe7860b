import { z } from 'zod';

import { decodeCursor, encodeCursor } from './cursor';

const positionSchema = z.object({ name: z.string() });

it('decodes the position that it encoded', () => {
  expect(decodeCursor(encodeCursor({ name: 'បាយ' }), positionSchema)).toEqual({ name: 'បាយ' });
});

it.each(['', '%%%', encodeCursor(null), encodeCursor({ name: 1 })])(
  'refuses the cursor %j as invalid_input',
  (cursor) => {
    expect(() => decodeCursor(cursor, positionSchema)).toThrow(
      expect.objectContaining({ errorReason: 'invalid_input' }) as Error,
    );
  },
);
