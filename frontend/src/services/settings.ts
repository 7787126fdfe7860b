import { DEFAULT_SETTINGS, type Settings } from '@super-delivery/domain';
import { createContext, use } from 'react';

export const SettingsContext = createContext<Settings>(DEFAULT_SETTINGS);

export function useSettings(): Settings {
  return use(SettingsContext);
}
