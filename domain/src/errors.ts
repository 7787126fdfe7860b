import type { z } from 'zod';

import type { AdminErrorReason } from './admin/errors';
import type { AdErrorReason } from './ads/errors';
import type { AuthErrorReason } from './auth/errors';
import type { CommonErrorReason, ErrorParameters } from './common/errors';
import type { OrderErrorReason } from './orders/errors';
import type { PhotoErrorReason } from './photos/errors';
import type { StoreErrorReason } from './stores/errors';
import type { UserErrorReason } from './users/errors';

export type ErrorReason =
  | CommonErrorReason
  | AuthErrorReason
  | UserErrorReason
  | StoreErrorReason
  | OrderErrorReason
  | AdErrorReason
  | PhotoErrorReason
  | AdminErrorReason;

export interface ErrorDetails {
  errorReason: ErrorReason;
  parameters: ErrorParameters;
}

export type ParseResult<T> = { ok: true; value: T } | { ok: false; errorReason: ErrorReason };

/** A refusal with a machine-readable reason. The server throws it and the client rebuilds it. */
export class OperationError extends Error implements ErrorDetails {
  constructor(
    readonly errorReason: ErrorReason,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
    this.name = 'OperationError';
  }
}

/** Adds a zod issue that `describeIssue` maps back to `errorReason` and `parameters`. */
export function addReasonIssue(
  context: z.core.$RefinementCtx,
  errorReason: ErrorReason,
  parameters: ErrorParameters = {},
  path: string[] = [],
): void {
  const params: ErrorDetails = { errorReason, parameters };
  context.addIssue({ code: 'custom', params, path });
}

export function describeIssue(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): ErrorDetails {
  if (issue.code === 'custom' && issue.params) return issue.params as ErrorDetails;
  if (issue.code === 'too_big') {
    const parameters = { limit: Number(issue.maximum) };
    if (issue.origin === 'array') return { errorReason: 'too_many_items', parameters };
    if (issue.origin === 'string') return { errorReason: 'text_too_long', parameters };
    return { errorReason: 'number_too_large', parameters };
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'number'
      ? { errorReason: 'number_too_small', parameters: { limit: Number(issue.minimum) } }
      : { errorReason: 'required', parameters: {} };
  }
  return { errorReason: 'invalid_input', parameters: {} };
}
