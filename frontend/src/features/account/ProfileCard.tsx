import { formatPhoneNumber, type User } from '@super-delivery/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText, Avatar, Card, Column, Icon, Row, Tag } from '../../components';

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  return (
    <Card onPress={() => router.push('/profile')} testID="account-profile">
      <Row gap="lg">
        <Avatar name={user.name} size={68} />
        <Column fill gap="xs">
          <AppText variant="subheading" numberOfLines={2}>
            {user.name}
          </AppText>
          <Row gap="sm" wrap>
            <AppText variant="caption" color="textSecondary">
              {formatPhoneNumber(user.phone)}
            </AppText>
            <Tag tone="success" label={t(`common.roles.${user.role}`)} />
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  );
}
