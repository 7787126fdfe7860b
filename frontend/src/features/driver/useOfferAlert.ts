import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { SECOND_MS } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useOffer } from './useOffer';
import { useAlertSound } from '../orders/useAlertSound';

const ALERT_INTERVAL_MS = 4 * SECOND_MS;

/** Opens Home when an offer arrives, and repeats the alert sound until the offer ends. */
export function useOfferAlert(): void {
  const expiresAt = useOffer()?.expiresAt;
  const playAlertSound = useAlertSound();
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(() => {
    if (expiresAt === undefined) return undefined;
    dismissSheets();
    if (router.canDismiss()) router.dismissTo('/driver/home');
    else router.navigate('/driver/home');
    playAlertSound();
    const timer = setInterval(playAlertSound, ALERT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [expiresAt, dismissSheets, playAlertSound]);
}
