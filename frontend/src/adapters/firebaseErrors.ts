import { OperationError, type ErrorDetails, type ErrorReason } from '@super-delivery/domain';
import { TimeoutError } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

const REASONS_BY_CODE: Record<string, ErrorReason> = {
  'permission-denied': 'permission_denied',
  'not-found': 'not_found',
  unavailable: 'network_unavailable',
  'auth/network-request-failed': 'network_unavailable',
  'functions/unauthenticated': 'unauthenticated',
};

export function toOperationError(error: unknown): OperationError {
  if (error instanceof TimeoutError)
    return new OperationError('network_unavailable', error.message);
  if (!(error instanceof FirebaseError)) return new OperationError('internal', String(error));
  const reasonByCode = REASONS_BY_CODE[error.code];
  if (!(error instanceof FunctionsError)) {
    return new OperationError(reasonByCode ?? 'internal', error.message);
  }
  // The SDK reports a network failure as `internal`. Only a response from the router has details.
  const details = error.details as ErrorDetails | undefined;
  const errorReason = details?.errorReason ?? reasonByCode ?? 'network_unavailable';
  return new OperationError(errorReason, error.message, details?.parameters);
}
