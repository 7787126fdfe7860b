import { SUCCESS_PATHS, type Order } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Row } from '../../components';
import { colors, durationsMs, radius } from '../../theme';

export function OrderProgressBar({ order }: { order: Order }) {
  const { t } = useTranslation();
  const path = SUCCESS_PATHS[order.type];
  const step = path.indexOf(order.status) + 1;
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={t('tracking.progress', { step, stepCount: path.length })}
    >
      {path.map((status, index) => (
        <Animated.View
          key={status}
          style={[
            styles.segment,
            {
              backgroundColor: index < step ? colors.highlight : colors.outline,
              transitionProperty: 'backgroundColor',
              transitionDuration: durationsMs.slow,
            },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 5, borderRadius: radius.pill } });
