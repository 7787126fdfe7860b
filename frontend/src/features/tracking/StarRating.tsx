import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Icon, Row, Touchable } from '../../components';
import { playTapHaptic } from '../../services/haptics';
import { controlHeight } from '../../theme';

const STAR_COUNTS = range(1, 6);

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'ratingStar' : 'textSecondary'}
    />
  );
}

interface StarInputProps {
  label: string;
  value: number | null;
  onChange: (starCount: number) => void;
  /** Each star's testID is this value followed by its count. */
  testID: string;
}

export function StarInput({ label, value, onChange, testID }: StarInputProps) {
  const { t } = useTranslation();
  return (
    <Column align="center">
      <AppText variant="bodyStrong" align="center">
        {label}
      </AppText>
      <Row gap="xs" role="radiogroup" aria-label={label}>
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === value}
            aria-label={t('tracking.rating.stars', { count })}
            style={styles.star}
            onPress={() => {
              playTapHaptic();
              onChange(count);
            }}
            testID={`${testID}-${count}`}
          >
            <Star isFilled={count <= (value ?? 0)} size={32} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

export function StarDisplay({ label, value }: { label: string; value: number }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Column fill>
        <AppText>{label}</AppText>
      </Column>
      <Row accessible role="img" aria-label={t('tracking.rating.stars', { count: value })}>
        {STAR_COUNTS.map((count) => (
          <Star key={count} isFilled={count <= value} size={18} />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  star: {
    width: controlHeight.touchTarget,
    height: controlHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
