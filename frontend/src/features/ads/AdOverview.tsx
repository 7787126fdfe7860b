import type { Ad } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdPrice } from './AdPrice';
import { AppText, Column, Icon, Row, SectionHeader, Tag, type IconName } from '../../components';
import { formatDate } from '../../i18n/format';
import { useServices } from '../../services/ServicesContext';
import { colors, radius } from '../../theme';

/** Covers every position that snaps to the ad's grid point. */
const AREA_RADIUS_METERS = 400;
const AREA_ZOOM = 13;

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="sm">
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.factText}>
        {text}
      </AppText>
    </Row>
  );
}

export function AdHeadline({ ad }: { ad: Ad }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <AppText variant="overline" color="primary">
          {t(`ads.categories.${ad.category}`)}
        </AppText>
        {ad.state !== 'active' && <Tag tone="dark" label={t(`ads.states.${ad.state}`)} />}
      </Row>
      <AppText role="heading" variant="display" testID="ad-title">
        {ad.title}
      </AppText>
      <AdPrice ad={ad} variant="amount" />
      <Column gap="xs">
        <Fact icon="location-outline" text={ad.areaText} />
        <Fact
          icon="time-outline"
          text={t('ads.detail.posted', { date: formatDate(ad.createdAt) })}
        />
      </Column>
    </Column>
  );
}

export function AdDescription({ ad }: { ad: Ad }) {
  const { t } = useTranslation();
  if (ad.description === '') return null;
  return (
    <Column gap="sm">
      <SectionHeader title={t('ads.detail.description')} />
      <AppText selectable>{ad.description}</AppText>
    </Column>
  );
}

/** Renders nothing when the map fails: the headline also names the area. */
export function AdAreaMap({ ad }: { ad: Ad }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const center = { lat: ad.lat, lng: ad.lng };
  if (hasMapFailed) return null;
  return (
    <Column gap="sm">
      <SectionHeader title={t('ads.detail.area')} />
      <View style={styles.map}>
        <MapView
          isInteractive={false}
          camera={{ center, zoom: AREA_ZOOM }}
          area={{ center, radiusMeters: AREA_RADIUS_METERS }}
          onLoadError={() => setHasMapFailed(true)}
        />
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('ads.detail.areaHint')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  factText: { flex: 1 },
  map: {
    height: 170,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
});
