import { isPlainObject } from 'es-toolkit';

export interface InputVariant {
  description: string;
  input: unknown;
}

/** Returns the values that take the place of one field's `value`. */
type GetReplacements = (value: unknown) => unknown[];

/** Returns a copy of `value` for each replacement of itself or of one of its nested fields. */
function replaceFields(value: unknown, getReplacements: GetReplacements, path = 'input') {
  const variants: InputVariant[] = getReplacements(value).map((replacement) => ({
    description: `${path} = ${JSON.stringify(replacement)?.slice(0, 30)}`,
    input: replacement,
  }));
  if (!Array.isArray(value) && !isPlainObject(value)) return variants;
  for (const [key, field] of Object.entries(value)) {
    for (const { description, input } of replaceFields(field, getReplacements, `${path}.${key}`)) {
      const copy = Array.isArray(value) ? [...(value as unknown[])] : { ...value };
      variants.push({ description, input: Object.assign(copy, { [key]: input }) });
    }
  }
  return variants;
}

/** Inputs with one field of the wrong type. */
export function createMalformedInputs(input: unknown): InputVariant[] {
  return replaceFields(input, (value) => {
    if (typeof value === 'string') return [7, true, {}, [value]];
    if (typeof value === 'number') return [String(value), NaN, Infinity, {}];
    if (typeof value === 'boolean') return [String(value), 1];
    if (value === null) return [true, [null]];
    return [7, 'text', Array.isArray(value) ? {} : []];
  });
}

/** Inputs with one field past every limit. */
export function createOversizedInputs(input: unknown): InputVariant[] {
  return replaceFields(input, (value) => {
    if (typeof value === 'number') return [1e300, -1e300];
    if (typeof value === 'string' || value === null) return ['9'.repeat(100_000)];
    return Array.isArray(value) ? [new Array<unknown>(5000).fill(value[0])] : [];
  });
}

const EDGE_CASE_TEXTS = [
  '',
  'users/admin',
  '__name__',
  // A valid ID of no document, and a property of every object.
  'constructor',
  // A NUL and an unpaired surrogate, which is not valid UTF-8.
  'broken \0 \ud83d',
  // Cutting this at an even number of UTF-16 code units splits a surrogate pair.
  `a${'🍜'.repeat(79)}`,
  '\u200b'.repeat(5),
];

/** Inputs with one field that has the right type and an unusual value. They can be valid. */
export function createEdgeCaseInputs(input: unknown): InputVariant[] {
  return replaceFields(input, (value) => {
    if (typeof value === 'number') return [null, 0, 0.001];
    if (typeof value === 'string' || value === null) return [undefined, null, ...EDGE_CASE_TEXTS];
    return [undefined, null];
  });
}
