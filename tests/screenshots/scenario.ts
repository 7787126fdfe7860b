import type { Language } from '@super-delivery/domain';
import type { Page } from 'playwright-core';

import type { LocalBackend } from '../../dev/localBackend';

export interface ScenarioTools {
  /** The seeded emulators. Create users for anything that a scenario changes. */
  backend: LocalBackend;
  language: Language;
  /** Opens the app in `language`, signed in as `uid` unless it is null. */
  openApp: (uid: string | null) => Promise<Page>;
  capture: (page: Page, name: string) => Promise<void>;
}

export type Scenario = (tools: ScenarioTools) => Promise<void>;
