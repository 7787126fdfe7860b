import type { LocalBackend } from '../localBackend';

export async function seedAdministration(_backend: LocalBackend): Promise<void> {}
