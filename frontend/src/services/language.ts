import AsyncStorage from '@react-native-async-storage/async-storage';
import { languageSchema, type Language } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { i18n } from '../i18n';
import { useServices } from './ServicesContext';
import { useOptionalUser } from './session';
import { parseStoredValue, serializeStoredValue } from './userStorage';

const LANGUAGE_KEY = 'session/language';

export async function restoreLanguage(): Promise<void> {
  const language = parseStoredValue(await AsyncStorage.getItem(LANGUAGE_KEY), languageSchema);
  if (language) await i18n.changeLanguage(language);
}

export async function applyLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, serializeStoredValue(language));
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'km' ? 'km' : 'en';
}

/** Returns a function that switches the language at once and saves it to the profile. */
export function useChangeLanguage(): (language: Language) => Promise<void> {
  const { backend } = useServices();
  const user = useOptionalUser();
  return async (language) => {
    await applyLanguage(language);
    if (user) await backend.updateDocument('users', user.id, { language });
  };
}
