import { z } from 'zod';

import { DEFAULT_KHR_RATE } from './money';

export const SETTINGS_ID = 'app';

export const settingsSchema = z.object({
  id: z.string(),
  khrRate: z.number(),
  supportPhone: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Applies until an administrator saves `settings/app`. */
export const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  khrRate: DEFAULT_KHR_RATE,
  supportPhone: null,
};
