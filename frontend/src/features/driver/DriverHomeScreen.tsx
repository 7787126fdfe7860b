import { useTranslation } from 'react-i18next';

import { ApprovalView } from './ApprovalView';
import { ShiftView } from './ShiftView';
import { useDriverState } from './useDriverState';
import { VehicleForm } from './VehicleForm';
import {
  Column,
  QueryPlaceholder,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
  SkeletonRows,
} from '../../components';
import { useCurrentUser } from '../../services/session';
import { radius } from '../../theme';
import { NotificationButton } from '../notifications/NotificationButton';

export function DriverHomeScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useDriverState();
  const driver = query.data;
  const renderHeader = (title: string) => (
    <ScreenHeader isTabRoot caption={user.name} title={title} actions={<NotificationButton />} />
  );

  if (driver === undefined) {
    return (
      <ScrollScreen header={renderHeader(t('common.tabs.home'))}>
        <QueryPlaceholder
          query={query}
          skeleton={
            <Column gap="md">
              <Skeleton height={320} radius={radius.card} />
              <SkeletonRows rowCount={1} />
            </Column>
          }
        />
      </ScrollScreen>
    );
  }
  if (driver === null) {
    return <VehicleForm header={renderHeader(t('driver.vehicle.title'))} driver={null} />;
  }
  // A driver who loses approval during a job still finishes it.
  if (driver.approvalStatus === 'approved' || driver.activeOrderId !== null) {
    return <ShiftView driver={driver} />;
  }
  return (
    <ScrollScreen header={renderHeader(t('driver.approval.title'))}>
      <ApprovalView driver={driver} status={driver.approvalStatus} />
    </ScrollScreen>
  );
}
