import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, Column, Illustration, Row, useTopInset } from '../../components';
import { colors, radius, spacing } from '../../theme';

/** Below this window height the second row of illustrations would push the form off the screen. */
const TALL_WINDOW_HEIGHT = 760;

export function SignInHero() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width * 0.23, height * 0.11);
  return (
    <LinearGradient
      colors={[colors.primaryDark, colors.primary]}
      style={[styles.hero, { paddingTop: useTopInset() + spacing.lg }]}
    >
      <Column gap="lg" justify="center" style={styles.illustrations}>
        <Row justify="space-between" align="flex-end">
          <Illustration name="food" size={size} style={styles.tiltedLeft} />
          <Illustration name="tuk_tuk" size={size * 1.3} />
          <Illustration name="flowers" size={size} style={styles.tiltedRight} />
        </Row>
        {height >= TALL_WINDOW_HEIGHT && (
          <Row justify="space-evenly">
            <Illustration name="parcel" size={size * 0.85} style={styles.tiltedRight} />
            <Illustration name="shop" size={size * 0.95} style={styles.tiltedLeft} />
          </Row>
        )}
      </Column>
      <Column gap="xs">
        <AppText variant="overline" color="highlightSoft">
          {t('common.appName')}
        </AppText>
        <AppText
          role="heading"
          variant={height >= TALL_WINDOW_HEIGHT ? 'hero' : 'display'}
          color="textInverse"
        >
          {t('auth.tagline')}
        </AppText>
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: radius.sheet + spacing.xl,
  },
  illustrations: { flexGrow: 1 },
  tiltedLeft: { transform: [{ rotate: '-6deg' }] },
  tiltedRight: { transform: [{ rotate: '6deg' }] },
});
