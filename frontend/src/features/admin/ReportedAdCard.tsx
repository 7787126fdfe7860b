import { formatAdAmount, type Ad } from '@super-delivery/domain';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdminMutation } from './useAdminMutation';
import { AppText, Button, Card, Column, Photo, Row, Tag } from '../../components';
import { formatDate } from '../../i18n/format';
import { requestConfirmation } from '../../services/confirmation';
import { radius } from '../../theme';

export function ReportedAdCard({ ad }: { ad: Ad }) {
  const { t } = useTranslation();
  const removeAd = useAdminMutation('removeAdAsAdmin', t('admin.ad.removeDone'));
  const price = ad.price === null ? null : formatAdAmount(ad.price, ad.currency);

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('admin.ad.removeTitle'),
      message: t('admin.ad.removeMessage'),
      confirmLabel: t('admin.ad.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeAd.mutate({ adId: ad.id });
  }

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="overline" color="primary">
          {t('admin.ad.title')}
        </AppText>
        <AppText variant="subheading">{ad.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {compact([price, ad.areaText, formatDate(ad.createdAt)]).join(' · ')}
        </AppText>
      </Column>
      {ad.photos.length > 0 && (
        <Row gap="sm" wrap>
          {ad.photos.map((photoUrl) => (
            <Photo
              key={photoUrl}
              photoUrl={photoUrl}
              variant="full"
              fallback="priceTag"
              tint="ads"
              label={ad.title}
              style={styles.photo}
            />
          ))}
        </Row>
      )}
      {ad.description !== '' && <AppText selectable>{ad.description}</AppText>}
      {ad.state === 'removed' ? (
        <Tag tone="error" label={t(`admin.ad.removedBy.${ad.removedBy ?? 'owner'}`)} />
      ) : (
        <Button
          isCompact
          variant="outline"
          icon="trash-outline"
          label={t('admin.ad.remove')}
          isLoading={removeAd.isPending}
          onPress={confirmRemoval}
          testID="remove-ad"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, flexBasis: '45%', height: 150, borderRadius: radius.input },
});
