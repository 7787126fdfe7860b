import type { Application, ApprovalStatus } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { ReviewButtons } from './ReviewButtons';
import { UserRow } from './UserRow';
import {
  AppText,
  Card,
  Column,
  IllustrationTile,
  Notice,
  Photo,
  Row,
  Tag,
  type Tone,
} from '../../components';
import { formatDate } from '../../i18n/format';
import { radius } from '../../theme';

const THUMBNAIL_SIZE = 56;

const STATUS_TONES: Record<ApprovalStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'neutral',
  suspended: 'error',
};

function ApplicationHeader({ application }: { application: Application }) {
  const { t } = useTranslation();
  const isStore = application.subject === 'store';
  return (
    <Row gap="md">
      {isStore ? (
        <Photo
          photoUrl={application.photoUrl}
          fallback={application.category}
          tint={application.category}
          style={styles.photo}
        />
      ) : (
        <IllustrationTile name={application.vehicle} tint="ride" size={THUMBNAIL_SIZE} />
      )}
      <Column fill>
        <AppText variant="title">{isStore ? application.name : application.plate}</AppText>
        <AppText variant="caption" color="textSecondary">
          {isStore
            ? `${t(`common.storeCategories.${application.category}`)} · ${application.addressText}`
            : t(`common.vehicles.${application.vehicle}`)}
        </AppText>
      </Column>
    </Row>
  );
}

export function ApplicationCard({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { id, approvalStatus, approvalReason, applicant, createdAt } = application;
  return (
    <Card testID={`application-${id}`}>
      <ApplicationHeader application={application} />
      <Row gap="sm" wrap>
        <Tag
          tone={STATUS_TONES[approvalStatus]}
          label={t(`common.approvalStatuses.${approvalStatus}`)}
        />
        <AppText variant="caption" color="textSecondary">
          {t('admin.applications.appliedOn', { date: formatDate(createdAt) })}
        </AppText>
      </Row>
      {approvalReason && <Notice tone="neutral" icon="chatbox-outline" message={approvalReason} />}
      <Column>
        <Divider />
        <UserRow user={applicant} />
        <ReviewButtons application={application} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.input },
});
