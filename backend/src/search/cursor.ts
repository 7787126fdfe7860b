import { OperationError } from '@super-delivery/domain';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';

/** Returns an opaque string for the JSON-serializable `position`. */
export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Refuses the operation with `invalid_input` unless `cursor` encodes a value of `schema`. */
export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  const [, position] = attempt((): unknown =>
    JSON.parse(Buffer.from(cursor, 'base64url').toString()),
  );
  const result = schema.safeParse(position);
  if (result.success) return result.data;
  throw new OperationError('invalid_input', 'cursor must be a nextCursor of the same operation', {
    field: 'cursor',
  });
}
