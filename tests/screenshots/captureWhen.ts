import type { Page } from 'playwright-core';

import type { ScenarioTools } from './scenario';
import { findByTestId } from '../support/browser';

/** Returns a function that captures `page` as `name` once `testId` is visible. */
export function createCaptureWhen(page: Page, capture: ScenarioTools['capture']) {
  return async (testId: string | RegExp, name: string) => {
    await findByTestId(page, testId).waitFor();
    await capture(page, name);
  };
}
