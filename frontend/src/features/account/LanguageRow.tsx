import { LANGUAGES, type Language } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListRow, OptionCard, Sheet } from '../../components';
import { formatError } from '../../i18n/format';
import { useChangeLanguage, useLanguage } from '../../services/language';
import { showToast } from '../../services/toast';

/** Each name is in its own language, so that a user who reads only one can find it. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', km: 'ភាសាខ្មែរ' };

export function LanguageRow() {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const changeLanguage = useChangeLanguage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLanguage(language: Language) {
    setIsSheetVisible(false);
    changeLanguage(language).catch((error: unknown) => showToast(formatError(error)));
  }

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('account.language')}
        subtitle={LANGUAGE_NAMES[currentLanguage]}
        onPress={() => setIsSheetVisible(true)}
        testID="account-language"
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('account.language')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Column gap="sm" role="radiogroup" aria-label={t('account.language')}>
          {LANGUAGES.map((language) => (
            <OptionCard
              key={language}
              title={LANGUAGE_NAMES[language]}
              isSelected={language === currentLanguage}
              onPress={() => selectLanguage(language)}
              testID={`language-option-${language}`}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
