import { OperationError, type ErrorDetails, type ErrorReason } from '@super-delivery/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

const ERROR_CODES: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  account_suspended: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
};

/** Every result has `details.errorReason`; the app treats its absence as a network failure. */
export function toHttpsError(error: unknown): HttpsError {
  if (error instanceof OperationError) {
    const details: ErrorDetails = { errorReason: error.errorReason, parameters: error.parameters };
    const code = ERROR_CODES[error.errorReason] ?? 'failed-precondition';
    return new HttpsError(code, error.message, details);
  }
  logger.error('operation_failed', error);
  const details: ErrorDetails = { errorReason: 'internal', parameters: {} };
  return new HttpsError('internal', 'operation failed', details);
}
