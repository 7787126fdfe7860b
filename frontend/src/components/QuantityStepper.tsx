import { MAX_QUANTITY } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playTapHaptic } from '../services/haptics';
import { colors, controlHeight, radius } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

interface QuantityStepperProps {
  /** What is counted, for screen readers. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  variant?: 'dark' | 'outline';
  testID?: string;
}

export function QuantityStepper(props: QuantityStepperProps) {
  const {
    name,
    value,
    onChange,
    min = 0,
    max = MAX_QUANTITY,
    variant = 'outline',
    testID = 'quantity',
  } = props;
  const { t } = useTranslation();
  const color = variant === 'dark' ? 'textInverse' : 'textPrimary';

  function renderButton(direction: 'decrease' | 'increase') {
    const nextValue = direction === 'increase' ? value + 1 : value - 1;
    const isDisabled = nextValue < min || nextValue > max;
    return (
      <Touchable
        aria-label={t(`common.${direction}Quantity`, { name })}
        disabled={isDisabled}
        style={[styles.button, isDisabled && styles.disabled]}
        testID={`${testID}-${direction}`}
        onPress={() => {
          playTapHaptic();
          onChange(nextValue);
        }}
      >
        <Icon name={direction === 'increase' ? 'add' : 'remove'} size={18} color={color} />
      </Touchable>
    );
  }

  return (
    <Row>
      <View style={[styles.pill, styles[variant]]} />
      {renderButton('decrease')}
      <AppText
        variant="bodyStrong"
        color={color}
        align="center"
        aria-live="polite"
        style={styles.value}
        testID={testID}
      >
        {value}
      </AppText>
      {renderButton('increase')}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The pill is drawn smaller than its buttons' touch targets.
  pill: { position: 'absolute', top: 4, bottom: 4, left: 0, right: 0, borderRadius: radius.pill },
  dark: { backgroundColor: colors.textPrimary },
  outline: { borderWidth: 1, borderColor: colors.outlineStrong, backgroundColor: colors.surface },
  button: {
    width: controlHeight.touchTarget,
    height: controlHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  value: { minWidth: 20, marginHorizontal: -6 },
});
