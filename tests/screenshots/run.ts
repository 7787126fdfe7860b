import path from 'node:path';
import { parseArgs } from 'node:util';

import { languageSchema, type Language } from '@super-delivery/domain';
import type axeCore from 'axe-core';
import { kebabCase } from 'es-toolkit';
import type { Browser, Page } from 'playwright-core';

import type { Scenario } from './scenario';
import { ROOT_DIRECTORY } from '../../dev/cli/environment';
import { runMain } from '../../dev/cli/runMain';
import { createLocalBackend } from '../../dev/localBackend';
import { launchBrowser, openApp, PHONE_VIEWPORT } from '../support/browser';
import { loadExportedFunctions } from '../support/loadExportedFunctions';

// Runs every function that a file in scenarios/ exports.
// Usage: npm run screenshots -- [--only <pattern>] [--languages en,km] [--widths 320,390,430] [--axe]

declare const axe: typeof axeCore;

const SETTLE_DELAY_MS = 500;
const VIEWPORT_HEIGHTS: Record<number, number> = { 320: 640, 430: 932 };

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    languages: { type: 'string', default: 'en,km' },
    widths: { type: 'string', default: String(PHONE_VIEWPORT.width) },
    axe: { type: 'boolean', default: false },
  },
});
const failures: string[] = [];

async function scanAccessibility(page: Page, name: string) {
  await page.addScriptTag({ path: require.resolve('axe-core') });
  const { violations } = await page.evaluate(() => axe.run('#root'));
  for (const { id, impact, nodes } of violations) {
    if (impact !== 'serious' && impact !== 'critical') continue;
    failures.push(
      `${name}: axe ${id} on ${nodes.length} nodes, first ${nodes[0]?.html.slice(0, 300)}`,
    );
  }
}

async function captureScreen(page: Page, language: Language, name: string) {
  for (const width of options.widths.split(',').map(Number)) {
    await page.setViewportSize({ width, height: VIEWPORT_HEIGHTS[width] ?? PHONE_VIEWPORT.height });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.waitForFunction(() => {
      // A lazy image outside the viewport would never complete.
      const images = Array.from(document.images);
      for (const image of images) image.loading = 'eager';
      return images.every((image) => image.complete);
    });
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${language}-${width}`, `${name}.png`),
    });
  }
  await page.setViewportSize(PHONE_VIEWPORT);
  if (options.axe) await scanAccessibility(page, `${language} ${name}`);
}

async function runScenario(browser: Browser, language: Language, name: string, scenario: Scenario) {
  const backend = createLocalBackend();
  try {
    await scenario({
      backend,
      language,
      async openApp(uid) {
        const profile = uid ? await backend.context.firestore.doc(`users/${uid}`).get() : null;
        if (profile?.exists) await profile.ref.update({ language });
        return openApp(browser, uid, language);
      },
      capture: (page, screenName) => captureScreen(page, language, screenName),
    });
    console.log(`${language} ${name}`);
  } catch (error) {
    failures.push(`${language} ${name}: ${error instanceof Error ? error.stack : String(error)}`);
    const page = browser.contexts().at(-1)?.pages()[0];
    await page?.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots/failures', `${kebabCase(name)}.png`),
    });
  }
  await Promise.all(browser.contexts().map((context) => context.close()));
}

runMain(async () => {
  const scenarios = await loadExportedFunctions<Scenario>(
    path.join(__dirname, 'scenarios'),
    options.only,
  );
  const browser = await launchBrowser();
  for (const { name, run } of scenarios) {
    for (const language of options.languages.split(',')) {
      await runScenario(browser, languageSchema.parse(language), name, run);
    }
  }
  await browser.close();
  for (const failure of failures) console.error(`FAILED ${failure}`);
  return failures.length === 0 ? 0 : 1;
});
