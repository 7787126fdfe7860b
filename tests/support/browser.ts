import type {
  CollectionName,
  ErrorReason,
  Language,
  OperationName,
  OperationOutput,
} from '@super-delivery/domain';
import { chromium, type Browser, type Page, type Route } from 'playwright-core';
import which from 'which';

import { readBasePort } from '../../dev/cli/environment';
import { LOOPBACK_HOST } from '../../dev/emulatorAddresses';

/** The first page load also bundles the app. */
const PAGE_LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 45_000;
const FIRESTORE_LISTEN_URL = '**/Listen/channel*';
const CORS_HEADERS = { 'access-control-allow-origin': '*' };
export const PHONE_VIEWPORT = { width: 390, height: 844 };

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-background-networking', '--disable-gpu', '--disable-quic'],
  });
}

/** Opens the preview as a separate phone, signed in as `uid` unless it is null. */
export async function openApp(
  browser: Browser,
  uid: string | null,
  language: Language = 'en',
): Promise<Page> {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: language,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error('Page error:', error.message));
  await page.goto(`http://${LOOPBACK_HOST}:${readBasePort()}`, { timeout: PAGE_LOAD_TIMEOUT_MS });
  await page.addStyleTag({ content: '[data-testid="dev-overlay"] { display: none }' });
  if (uid) {
    await page.evaluate((id) => devTools.signIn(id), uid);
    await page.waitForURL(/\/(home|orders|suspended|create-profile)$/);
  }
  return page;
}

export function navigateTo(page: Page, path: string): Promise<void> {
  return page.evaluate((href) => devTools.navigate(href), path);
}

/** Finds an element on the screen in front. The screens behind it stay in the DOM, hidden. */
export function findByTestId(page: Page, testId: string | RegExp) {
  return page.getByTestId(testId).filter({ visible: true }).first();
}

export function findByText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function interceptOperation(
  page: Page,
  name: OperationName,
  handle: (route: Route) => unknown,
) {
  const handleRoute = (route: Route) => {
    const body = route.request().postDataJSON() as { data: { name: string } } | null;
    return body?.data.name === name ? handle(route) : route.fallback();
  };
  await page.route('**/handleOperation', handleRoute);
  return () => page.unroute('**/handleOperation', handleRoute);
}

/** Holds every call of `name`, to show a loading state. The returned function releases them. */
export async function holdOperation(page: Page, name: OperationName) {
  const heldRoutes: Route[] = [];
  const stopIntercepting = await interceptOperation(page, name, (route) => heldRoutes.push(route));
  return async () => {
    await Promise.allSettled(heldRoutes.map((route) => route.continue()));
    await stopIntercepting();
  };
}

/** Refuses every call of `name`, to show an error state, until the returned function runs. */
export function failOperation(
  page: Page,
  name: OperationName,
  errorReason: ErrorReason = 'internal',
) {
  const error = {
    status: 'INTERNAL',
    message: 'injected',
    details: { errorReason, parameters: {} },
  };
  return interceptOperation(page, name, (route) =>
    route.fulfill({ status: 500, json: { error }, headers: CORS_HEADERS }),
  );
}

/** Answers every call of `name` with `output`, until the returned function runs. */
export function stubOperation<Name extends OperationName>(
  page: Page,
  name: Name,
  output: OperationOutput<Name>,
) {
  return interceptOperation(page, name, (route) =>
    route.fulfill({ json: { result: { output, serverTime: Date.now() } }, headers: CORS_HEADERS }),
  );
}

/** Matches `name` in the URL-encoded body of a Listen request, as a query or a document path. */
function createCollectionPattern(name: CollectionName): RegExp {
  const prefixes = ['"collectionId":"', '/documents/'].map(encodeURIComponent).join('|');
  return new RegExp(`(?<=${prefixes})${name}\\b`, 'g');
}

async function interceptReads(page: Page, name: CollectionName, handle: (route: Route) => unknown) {
  const handleRoute = (route: Route) =>
    route.request().postData()?.match(createCollectionPattern(name))
      ? handle(route)
      : route.fallback();
  await page.route(FIRESTORE_LISTEN_URL, handleRoute);
  return () => page.unroute(FIRESTORE_LISTEN_URL, handleRoute);
}

/**
 * Holds new Firestore reads of the collection `name`, to show a loading state. Later reads of any
 * collection queue behind a held one. The returned function releases them.
 */
export async function holdReads(page: Page, name: CollectionName) {
  const heldRoutes: Route[] = [];
  const stopIntercepting = await interceptReads(page, name, (route) => heldRoutes.push(route));
  return async () => {
    await Promise.allSettled(heldRoutes.map((route) => route.continue()));
    await stopIntercepting();
  };
}

/**
 * Redirects new Firestore reads of the collection `name` to one that the rules deny, to show an
 * error state, until the returned function runs.
 */
export function denyReads(page: Page, name: CollectionName) {
  return interceptReads(page, name, (route) =>
    route.continue({
      postData: route.request().postData()?.replace(createCollectionPattern(name), 'denied'),
    }),
  );
}
