import type { LocalBackend } from '../localBackend';

export async function seedStores(_backend: LocalBackend): Promise<void> {}
