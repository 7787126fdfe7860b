/** Expo inlines only literal `process.env.EXPO_PUBLIC_*` reads, so the caller passes the value. */
export function requireVariable(name: string, value: unknown): string {
  if (typeof value !== 'string' || value === '') throw new Error(`${name} is not set`);
  return value;
}
