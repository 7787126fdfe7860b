import type { ApprovalStatus, DriverState } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  CardGroup,
  EmptyState,
  IllustrationTile,
  ListRow,
  Notice,
  type CategoryArt,
} from '../../components';

type UnapprovedStatus = Exclude<ApprovalStatus, 'approved'>;

const STATUS_ART: Record<UnapprovedStatus, CategoryArt> = {
  pending: { name: 'hourglass', tint: 'express' },
  rejected: { name: 'clipboard', tint: 'food' },
  suspended: { name: 'stopSign', tint: 'food' },
};

export function ApprovalView({
  driver,
  status,
}: {
  driver: DriverState;
  status: UnapprovedStatus;
}) {
  const { t } = useTranslation();
  const openVehicle = () => router.push('/driver/vehicle');
  return (
    <>
      {driver.approvalReason ? (
        <Notice
          tone="error"
          message={t('driver.approval.reason', { reason: driver.approvalReason })}
        />
      ) : null}
      <EmptyState
        illustration={STATUS_ART[status].name}
        tint={STATUS_ART[status].tint}
        title={t(`driver.approval.${status}.title`)}
        message={t(`driver.approval.${status}.message`)}
        action={
          status === 'rejected'
            ? { label: t('driver.approval.resubmit'), onPress: openVehicle }
            : undefined
        }
        testID={`driver-approval-${status}`}
      />
      <CardGroup>
        <ListRow
          leading={<IllustrationTile name={driver.vehicle} tint="ride" size={44} />}
          title={driver.plate}
          subtitle={t(`common.vehicles.${driver.vehicle}`)}
          onPress={status === 'suspended' ? undefined : openVehicle}
          testID="edit-vehicle"
        />
      </CardGroup>
    </>
  );
}
