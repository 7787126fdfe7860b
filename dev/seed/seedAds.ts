import type { LocalBackend } from '../localBackend';

export async function seedAds(_backend: LocalBackend): Promise<void> {}
