import { Chip } from '../../components';
import { applyLanguage, useLanguage } from '../../services/language';

/** Switches to the other language, which it names in that language. */
export function LanguageChip() {
  const isKhmer = useLanguage() === 'km';
  return (
    <Chip
      icon="language"
      label={isKhmer ? 'English' : 'ខ្មែរ'}
      onPress={() => applyLanguage(isKhmer ? 'en' : 'km')}
      testID="switch-language"
    />
  );
}
