import {
  canPerformAction,
  getStatusTime,
  MINUTE_MS,
  NO_SHOW_DELAY_MS,
  type Order,
} from '@super-delivery/domain';
import { kebabCase } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useHasElapsed } from './useHasElapsed';
import { AppText, Button, Column } from '../../components';
import { enqueueOrderAction } from '../../services/actionQueue';
import { requestConfirmation } from '../../services/confirmation';

const EXIT_ACTIONS = ['report_no_show', 'report_undeliverable', 'release'] as const;
type ExitAction = (typeof EXIT_ACTIONS)[number];

/** The ways to leave a job without completing it, each behind a confirmation. */
export function JobExitActions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const arrivedAt = getStatusTime(order, 'arrived');
  const canReportNoShow = useHasElapsed(arrivedAt === null ? null : arrivedAt + NO_SHOW_DELAY_MS);

  async function confirmExit(action: ExitAction) {
    const isConfirmed = await requestConfirmation({
      title: t(`driver.exits.${action}.title`),
      message: t(`driver.exits.${action}.message`),
      confirmLabel: t(`driver.exits.${action}.confirm`),
      cancelLabel: t('driver.exits.keep'),
      isDestructive: true,
    });
    if (isConfirmed) enqueueOrderAction({ orderId: order.id, action });
  }

  return (
    <Column>
      {EXIT_ACTIONS.filter((action) => canPerformAction(order, 'driver', action)).map((action) =>
        action === 'report_no_show' && !canReportNoShow ? (
          <AppText key={action} variant="caption" color="textSecondary" align="center">
            {t('driver.exits.noShowDelay', { minutes: NO_SHOW_DELAY_MS / MINUTE_MS })}
          </AppText>
        ) : (
          <Button
            key={action}
            isCompact
            variant="dangerText"
            label={t(`driver.exits.${action}.label`)}
            onPress={() => confirmExit(action)}
            testID={`job-${kebabCase(action)}`}
          />
        ),
      )}
    </Column>
  );
}
