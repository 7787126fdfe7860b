import { SECOND_MS, type Order } from '@super-delivery/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsOnline } from '../../../services/connectivity';
import { useAlertSound } from '../../orders/useAlertSound';

export const REMINDER_INTERVAL_MS = 30 * SECOND_MS;

type AlertingOrder = Pick<Order, 'id' | 'status'>;

/** Alerts once per new or cancelled order, and repeats while a new order is unanswered. */
export function useQueueAlerts(newOrders: AlertingOrder[], cancellations: AlertingOrder[]): void {
  const playAlertSound = useAlertSound();
  const playAlert = useEffectEvent(() => playAlertSound());
  const alertedKeysRef = useRef(new Set<string>());
  // Offline, the cached orders can have ended without the app knowing.
  const needsReminder = useIsOnline() && newOrders.length > 0;

  useEffect(() => {
    const alertedKeys = alertedKeysRef.current;
    const previousSize = alertedKeys.size;
    for (const { id, status } of [...newOrders, ...cancellations])
      alertedKeys.add(`${id}:${status}`);
    if (alertedKeys.size > previousSize) playAlert();
  }, [newOrders, cancellations]);

  useEffect(() => {
    if (!needsReminder) return undefined;
    const timer = setInterval(() => playAlert(), REMINDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [needsReminder]);
}
