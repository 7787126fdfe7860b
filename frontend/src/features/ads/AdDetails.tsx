import type { Ad } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { AdCover, useCoverHeight } from './AdCover';
import { AdAreaMap, AdDescription, AdHeadline } from './AdOverview';
import { OwnerActions } from './OwnerActions';
import { describeOwnAdState } from './ownerStatus';
import { SellerAds, SellerCard } from './SellerSection';
import {
  AppText,
  BackButton,
  Button,
  Column,
  Dock,
  Notice,
  Row,
  useBottomPadding,
  useTopInset,
} from '../../components';
import { goBack } from '../../services/navigation';
import { useCurrentUser } from '../../services/session';
import { colors, controlHeight, radius, spacing } from '../../theme';
import { ReportSheet } from '../reports/ReportSheet';

const BAR_HEIGHT = controlHeight.touchTarget + 2 * spacing.md;

function VisitorSections({ ad, now }: { ad: Ad; now: number }) {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <SellerAds adId={ad.id} now={now} />
      <Column gap="sm">
        <Notice tone="success" icon="shield-checkmark" message={t('ads.detail.safetyTip')} />
        <Button
          isCompact
          variant="dangerText"
          icon="flag-outline"
          label={t('ads.detail.report')}
          onPress={() => setIsReporting(true)}
          testID="report-ad"
        />
      </Column>
      <ReportSheet
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
        targetType="ad"
        targetId={ad.id}
      />
    </>
  );
}

function MessageSellerButton({ ad, buyerId }: { ad: Ad; buyerId: string }) {
  const { t } = useTranslation();
  const isSold = ad.state === 'sold';
  return (
    <>
      {isSold && (
        <AppText variant="caption" color="warning" align="center">
          {t('ads.detail.soldReason')}
        </AppText>
      )}
      <Button
        icon="chatbubble-outline"
        label={t('ads.detail.messageSeller')}
        disabled={isSold}
        onPress={() => router.push(`/chat/${ad.id}/${buyerId}`)}
        testID="message-seller"
      />
    </>
  );
}

/** The cover, the overlapping sheet and the docked action of an ad that the user may see. */
export function AdDetails({ ad, now }: { ad: Ad; now: number }) {
  const user = useCurrentUser();
  const topInset = useTopInset();
  const paddingBottom = useBottomPadding();
  const isOwner = ad.ownerId === user.id;
  const ownerStatus = isOwner ? describeOwnAdState(ad, now) : null;

  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const collapsedY = useCoverHeight(ad.photos.length > 0) - topInset - BAR_HEIGHT;
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), [collapsedY - BAR_HEIGHT, collapsedY], [0, 1], 'clamp'),
  }));

  return (
    <View style={styles.screen} testID="ad-detail">
      <Animated.ScrollView onScroll={handleScroll} scrollEventThrottle={16}>
        <AdCover ad={ad} />
        <Column gap="xl" style={[styles.sheet, { paddingBottom }]}>
          <Column gap="lg">
            <AdHeadline ad={ad} />
            {ownerStatus && <Notice tone="neutral" icon="eye-outline" message={ownerStatus} />}
            {!isOwner && <SellerCard adId={ad.id} />}
          </Column>
          <AdDescription ad={ad} />
          <AdAreaMap ad={ad} />
          {!isOwner && <VisitorSections ad={ad} now={now} />}
        </Column>
      </Animated.ScrollView>
      <View style={[styles.statusBarScrim, { height: topInset }]} />
      <Animated.View aria-hidden style={[styles.bar, { paddingTop: topInset }, barStyle]}>
        <Row style={styles.barContent}>
          <AppText variant="title" numberOfLines={1}>
            {ad.title}
          </AppText>
        </Row>
      </Animated.View>
      <View style={[styles.backButton, { top: topInset + spacing.md }]}>
        <BackButton />
      </View>
      {ad.state !== 'removed' && (
        <Dock>
          {isOwner ? (
            <OwnerActions ad={ad} onDeleted={goBack} />
          ) : (
            <MessageSellerButton ad={ad} buyerId={user.id} />
          )}
        </Dock>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  sheet: {
    marginTop: -radius.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  // Keeps the status bar's dark text readable on a dark photo.
  statusBarScrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    opacity: 0.7,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'none',
    backgroundColor: colors.background,
  },
  barContent: {
    height: BAR_HEIGHT,
    paddingLeft: spacing.screen + controlHeight.touchTarget + spacing.md,
    paddingRight: spacing.screen,
  },
  backButton: { position: 'absolute', left: spacing.screen },
});
