import type { LocalBackend } from '../localBackend';

export async function seedOrders(_backend: LocalBackend): Promise<void> {}
