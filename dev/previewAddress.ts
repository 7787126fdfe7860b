import Constants from 'expo-constants';

/** The emulators run on the machine that serves the bundle, on the ports after the bundler's. */
export function readPreviewAddress(): { host: string; basePort: number } {
  const [host = '', port] = (Constants.expoConfig?.hostUri ?? globalThis.location.host).split(':');
  return { host, basePort: Number(port) };
}
