import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { ReportSheet } from '../reports/ReportSheet';

export function ReportProblemButton({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="text"
        label={t('tracking.report')}
        onPress={() => setIsReporting(true)}
        testID="report-problem"
      />
      <ReportSheet
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
        targetType="order"
        targetId={orderId}
      />
    </>
  );
}
