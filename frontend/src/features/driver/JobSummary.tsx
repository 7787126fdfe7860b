import { calculateDriverCash, isSuccessStatus, toCents } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';

import { CashSummary } from './CashSummary';
import type { Job } from './useJob';
import { AppText, Column, IllustrationTile, Price, Row } from '../../components';
import { formatEndReason, formatOrderNumber, joinTextParts } from '../orders/orderText';

/** The result of a job that ended or was released. */
export function JobSummary({ job }: { job: Job }) {
  const { t } = useTranslation();
  if (!isSuccessStatus(job.status)) {
    return (
      <Row gap="lg" testID="job-ended">
        <Column fill>
          <AppText variant="overline" color="primary">
            {formatOrderNumber(job)}
          </AppText>
          <AppText role="heading" variant="display">
            {t(job.isReleased ? 'driver.summary.released' : 'driver.summary.cancelled')}
          </AppText>
          {job.cancelReason && <AppText color="textSecondary">{formatEndReason(job)}</AppText>}
        </Column>
        <IllustrationTile isRound name="stopSign" tint="food" size={64} />
      </Row>
    );
  }

  const { payCents, collectCents } = calculateDriverCash(job);
  return (
    <Column gap="md" testID="job-done">
      <Row gap="lg">
        <Column fill>
          <AppText role="heading" variant="overline" color="primary">
            {joinTextParts([formatOrderNumber(job), t(`common.orderStatuses.${job.status}`)])}
          </AppText>
          <Price variant="hero" cents={toCents(job.fee)} khrRate={job.khrRate} />
          <AppText color="textSecondary">{t('driver.summary.earned')}</AppText>
        </Column>
        <IllustrationTile isRound name="party" tint="ride" size={72} />
      </Row>
      <CashSummary
        khrRate={job.khrRate}
        amounts={[
          { label: t('driver.cash.paid'), cents: payCents },
          { label: t('driver.cash.collected'), cents: collectCents },
        ]}
      />
    </Column>
  );
}
