import * as logger from 'firebase-functions/logger';

/**
 * Runs a follow-up of a committed change. A failure is logged and not thrown: the caller's action
 * has succeeded, and a sweep repeats whatever must not be lost.
 */
export async function runAfterCommit(
  step: string,
  documentId: string,
  run: () => Promise<unknown>,
): Promise<void> {
  try {
    await run();
  } catch (error) {
    logger.warn('follow_up_failed', { step, documentId, error: String(error) });
  }
}
