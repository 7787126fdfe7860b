import { operationContracts, type Order } from '@super-delivery/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StarDisplay, StarInput } from './StarRating';
import { AppText, Card, FormTextField, SubmitButton } from '../../components';
import { useDiscardConfirmation, useSchemaForm } from '../../services/forms';
import { playSuccessHaptic } from '../../services/haptics';
import { useOperationMutation } from '../../services/operations';

interface RatingFormProps {
  order: Order;
  storeLabel: string;
  driverLabel: string;
}

function RatingForm({ order, storeLabel, driverLabel }: RatingFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(operationContracts.rateOrder.input, {
    orderId: order.id,
    storeStars: null,
    driverStars: null,
    comment: '',
  });
  const storeStars = useController({ control, name: 'storeStars' }).field;
  const driverStars = useController({ control, name: 'driverStars' }).field;
  const rateOrder = useOperationMutation('rateOrder', { onSuccess: playSuccessHaptic });
  useDiscardConfirmation(formState.dirtyFields.comment === true && !rateOrder.isSuccess);

  return (
    <Card testID="rating-form">
      <AppText role="heading" variant="subheading" align="center">
        {t('tracking.rating.title')}
      </AppText>
      {order.storeId && (
        <StarInput
          label={storeLabel}
          value={storeStars.value}
          onChange={storeStars.onChange}
          testID="rate-store"
        />
      )}
      <StarInput
        label={driverLabel}
        value={driverStars.value}
        onChange={driverStars.onChange}
        testID="rate-driver"
      />
      {(storeStars.value !== null || driverStars.value !== null) && (
        <>
          <FormTextField
            control={control}
            name="comment"
            label={t('tracking.rating.comment')}
            testID="rating-comment"
          />
          <SubmitButton
            variant="dark"
            label={t('tracking.rating.submit')}
            isLoading={rateOrder.isPending}
            onPress={handleSubmit((rating) => rateOrder.mutate(rating))}
            testID="submit-rating"
          />
        </>
      )}
    </Card>
  );
}

/** Asks for a rating of a successful order once, then shows it. */
export function RatingCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { rating } = order;
  const storeLabel = order.storeName ?? t('common.roles.merchant');
  const driverLabel = order.driver?.name ?? t('common.roles.driver');
  if (!rating)
    return <RatingForm order={order} storeLabel={storeLabel} driverLabel={driverLabel} />;
  return (
    <Card testID="rating-summary">
      <AppText variant="title">{t('tracking.rating.thanks')}</AppText>
      {rating.storeStars !== null && <StarDisplay label={storeLabel} value={rating.storeStars} />}
      {rating.driverStars !== null && (
        <StarDisplay label={driverLabel} value={rating.driverStars} />
      )}
      {rating.comment !== '' && <AppText color="textSecondary">{rating.comment}</AppText>}
    </Card>
  );
}
