import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { AppText, CardGroup, ListRow, ScreenHeader, ScrollScreen } from '../../components';
import { showToast } from '../../services/toast';

// prettier-ignore
const CREDITS = [
  { id: 'mapbox', name: 'Mapbox', icon: 'map-outline', url: 'https://www.mapbox.com/about/maps' },
  { id: 'openStreetMap', name: 'OpenStreetMap', icon: 'globe-outline', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'geoNames', name: 'GeoNames', icon: 'location-outline', url: 'https://www.geonames.org' },
  { id: 'fluentEmoji', name: 'Fluent Emoji', icon: 'happy-outline', url: 'https://github.com/microsoft/fluentui-emoji' },
  { id: 'kantumruyPro', name: 'Kantumruy Pro', icon: 'text-outline', url: 'https://fonts.google.com/specimen/Kantumruy+Pro' },
  { id: 'instrumentSerif', name: 'Instrument Serif', icon: 'text-outline', url: 'https://fonts.google.com/specimen/Instrument+Serif' },
  { id: 'ionicons', name: 'Ionicons', icon: 'shapes-outline', url: 'https://ionic.io/ionicons' },
] as const;

export function CreditsPage() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('legal.credits.title')} />} testID="legal-credits">
      <AppText color="textSecondary">{t('legal.credits.summary')}</AppText>
      <CardGroup>
        {CREDITS.map(({ id, name, icon, url }) => (
          <ListRow
            key={id}
            icon={icon}
            title={name}
            subtitle={t(`legal.credits.items.${id}`)}
            onPress={() => Linking.openURL(url).catch(() => showToast(url))}
          />
        ))}
      </CardGroup>
    </ScrollScreen>
  );
}
