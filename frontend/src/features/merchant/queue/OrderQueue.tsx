import type { Store } from '@super-delivery/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { CompactOrderCard, OrderCard } from './OrderCard';
import { OrderSheet, type OrderSheetStep } from './OrderSheet';
import { QueueNotices } from './QueueNotices';
import { QUEUE_STAGES, STAGE_STATUSES, type QueueStage } from './queueRules';
import { QueueSkeleton } from './QueueSkeleton';
import { useOrderQueue } from './useOrderQueue';
import { Chip, ChipRow, EmptyState, QueryList } from '../../../components';
import type { ProjectedOrder } from '../../../services/actionQueue';
import { durationsMs, spacing } from '../../../theme';
import { useOpenMutation } from '../store/OpenToggle';

const EMPTY_ILLUSTRATIONS = { new: 'bell', preparing: 'cooking', ready: 'shop' } as const;

interface SheetState {
  /** The order when the sheet opened, which it shows while closing after the order has ended. */
  order: ProjectedOrder;
  step: OrderSheetStep;
  isVisible: boolean;
}

function EmptyQueue({ store, stage }: { store: Store; stage: QueueStage }) {
  const { t } = useTranslation();
  const openMutation = useOpenMutation(store.id);
  if (stage === 'new' && !store.isOpen) {
    return (
      <EmptyState
        illustration="moon"
        tint="shop"
        title={t('merchant.queue.closed.title')}
        message={t('merchant.queue.closed.message')}
        action={{
          label: t('merchant.queue.closed.action'),
          onPress: () => openMutation.mutate(true),
        }}
        testID="queue-closed"
      />
    );
  }
  return (
    <EmptyState
      illustration={EMPTY_ILLUSTRATIONS[stage]}
      tint="express"
      title={t(`merchant.queue.empty.${stage}.title`)}
      message={t(`merchant.queue.empty.${stage}.message`)}
      testID="queue-empty"
    />
  );
}

export function OrderQueue({ store }: { store: Store }) {
  const { t } = useTranslation();
  const { data: stages, error, refetch } = useOrderQueue();
  const [stage, setStage] = useState<QueueStage>('new');
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const orders = stages && (stage === 'new' ? [...stages.new, ...stages.preparing] : stages[stage]);
  const sheetOrder = Object.values(stages ?? {})
    .flat()
    .find(({ id }) => id === sheet?.order.id);

  function renderOrder({ item: order }: { item: ProjectedOrder }) {
    // The key stops the list from recycling one order's selected prep time for another order.
    return (
      <Animated.View key={order.id} entering={FadeIn.duration(durationsMs.base)}>
        {order.status === STAGE_STATUSES[stage] ? (
          <OrderCard
            order={order}
            onOpenSheet={(step) => setSheet({ order, step, isVisible: true })}
          />
        ) : (
          <CompactOrderCard order={order} onPress={() => setStage('preparing')} />
        )}
      </Animated.View>
    );
  }

  return (
    <>
      <View role="radiogroup" style={styles.stages}>
        <ChipRow>
          {QUEUE_STAGES.map((option) => (
            <Chip
              key={option}
              label={[t(`merchant.queue.stages.${option}`), stages?.[option].length]
                .filter(Boolean)
                .join(' · ')}
              isSelected={option === stage}
              onPress={() => setStage(option)}
              testID={`queue-${option}`}
            />
          ))}
        </ChipRow>
      </View>
      <QueryList
        key={stage}
        query={{ data: orders, error, refetch }}
        keyExtractor={(order) => order.id}
        renderItem={renderOrder}
        skeleton={<QueueSkeleton />}
        emptyState={<EmptyQueue store={store} stage={stage} />}
        ListHeaderComponent={<QueueNotices store={store} />}
      />
      {sheet && (
        <OrderSheet
          order={sheetOrder ?? sheet.order}
          step={sheet.step}
          isVisible={sheet.isVisible && sheetOrder !== undefined}
          onChangeStep={(step) => setSheet({ ...sheet, step })}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stages: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
