import { formatUsd, MINIMUM_FARE_CENTS, STORE_CATEGORIES } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, Illustration, Row, Touchable } from '../../components';
import { radius, spacing, tints } from '../../theme';

const SERVICES = [
  { name: 'ride', illustration: 'tuk_tuk', href: '/ride' },
  { name: 'express', illustration: 'parcel', href: '/express' },
  { name: 'ads', illustration: 'priceTag', href: '/ads' },
] as const;

export function ServiceTiles() {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Row gap="sm" align="flex-start">
        {STORE_CATEGORIES.map((category) => (
          <Touchable
            key={category}
            style={styles.category}
            onPress={() => router.push(`/stores/${category}`)}
            testID={`tile-${category}`}
          >
            <View style={[styles.categoryArt, { backgroundColor: tints[category] }]}>
              <Illustration name={category} size={46} />
            </View>
            <AppText variant="captionStrong" align="center">
              {t(`common.storeCategories.${category}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <Row gap="sm" align="stretch">
        {SERVICES.map(({ name, illustration, href }) => (
          <Touchable
            key={name}
            style={[styles.service, { backgroundColor: tints[name] }]}
            onPress={() => router.navigate(href)}
            testID={`tile-${name}`}
          >
            <Column>
              <AppText variant="bodyStrong">{t(`home.services.${name}.title`)}</AppText>
              <AppText variant="small" color="textSecondary">
                {t(`home.services.${name}.hint`, { fare: formatUsd(MINIMUM_FARE_CENTS) })}
              </AppText>
            </Column>
            <Illustration name={illustration} size={46} style={styles.serviceArt} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  category: { flex: 1, gap: spacing.xs },
  categoryArt: {
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  service: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radius.card,
  },
  serviceArt: { alignSelf: 'flex-end', marginTop: -spacing.xs, marginRight: spacing.xs },
});
