import type { FakeLocation } from './fakeLocation';

/** Controls that the preview exposes to the browser console, e2e tests and screenshots. */
export interface DevTools {
  signIn(uid: string): Promise<void>;
  navigate(path: string): void;
  location: FakeLocation;
}

declare global {
  var devTools: DevTools;
}
