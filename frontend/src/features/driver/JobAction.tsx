import { canPerformAction, getPrepEndTime, type Order } from '@super-delivery/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeliveryCodeSheet } from './DeliveryCodeSheet';
import { AppText, Button, SubmitButton } from '../../components';
import { formatTime } from '../../i18n/format';
import { enqueueOrderAction, type ProjectedOrder } from '../../services/actionQueue';
import { useIsOnline } from '../../services/connectivity';

const PRIMARY_ACTIONS = ['arrive', 'start', 'complete', 'pick_up', 'deliver'] as const;
/** The next action replaces the pressed one at once, so a double tap would perform both. */
const COOLDOWN_MS = 800;

function PreparationWait({ order }: { order: Order }) {
  const { t } = useTranslation();
  const readyAt = getPrepEndTime(order) ?? order.updatedAt;
  return (
    <>
      <AppText variant="caption" color="warning" align="center">
        {t('driver.job.preparing', { time: formatTime(readyAt) })}
      </AppText>
      <Button disabled label={t('driver.job.actions.pick_up')} testID="job-action" />
    </>
  );
}

/** The one action that advances the job. */
export function JobAction({ order }: { order: ProjectedOrder }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timer = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  if (canPerformAction(order, 'driver', 'deliver_with_code')) {
    return (
      <>
        <SubmitButton
          icon="keypad"
          label={t('driver.code.open')}
          isLoading={isCoolingDown || (order.isPending && isOnline)}
          onPress={() => setIsEnteringCode(true)}
          testID="job-action"
        />
        <DeliveryCodeSheet
          orderId={order.id}
          isVisible={isEnteringCode}
          onClose={() => setIsEnteringCode(false)}
        />
      </>
    );
  }

  const action = PRIMARY_ACTIONS.find((candidate) => canPerformAction(order, 'driver', candidate));
  if (!action) return <PreparationWait order={order} />;
  return (
    <Button
      label={t(`driver.job.actions.${action}`)}
      isLoading={isCoolingDown}
      onPress={() => {
        setIsCoolingDown(true);
        enqueueOrderAction({ orderId: order.id, action });
      }}
      testID="job-action"
    />
  );
}
