import { formatUsd } from '@super-delivery/domain';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { formatBarAmount, type DayTotal, type TotalsRole } from './week';
import { AppText, Card, Column, Price, Row, Touchable } from '../../components';
import { formatDate, formatWeekday } from '../../i18n/format';
import { colors, durationsMs, radius, spacing } from '../../theme';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;
const GROW_ANIMATION = {
  animationName: { from: { transform: [{ scaleY: 0 }] }, to: { transform: [{ scaleY: 1 }] } },
  animationDuration: durationsMs.slow,
  animationTimingFunction: 'ease-out',
};

interface DayBarProps {
  day: DayTotal;
  maxCents: number;
  isSelected: boolean;
  onPress: () => void;
}

function DayBar({ day, maxCents, isSelected, onPress }: DayBarProps) {
  const isMotionReduced = useReducedMotion();
  const hasEarnings = day.earnedCents > 0;
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * day.earnedCents) / maxCents);
  const idleColor = hasEarnings ? colors.highlightSoft : colors.outline;
  const textProps = {
    color: isSelected ? 'primary' : 'textSecondary',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.1,
    align: 'center',
    style: styles.label,
  } as const;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(day.dayStart)}, ${formatUsd(day.earnedCents)}`}
      onPress={onPress}
      style={styles.day}
      testID="chart-day"
    >
      {hasEarnings && (
        <AppText variant="smallStrong" {...textProps}>
          {formatBarAmount(day.earnedCents)}
        </AppText>
      )}
      <Animated.View
        style={[
          styles.bar,
          { height, backgroundColor: isSelected ? colors.primary : idleColor },
          !isMotionReduced && GROW_ANIMATION,
        ]}
      />
      <AppText variant="smallStrong" {...textProps}>
        {formatWeekday(day.dayStart)}
      </AppText>
    </Touchable>
  );
}

interface WeekChartProps {
  week: DayTotal[];
  role: TotalsRole;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function WeekChart({ week, role, selectedIndex, onSelect }: WeekChartProps) {
  const { t } = useTranslation();
  const maxCents = Math.max(1, ...week.map((day) => day.earnedCents));
  return (
    <Card testID="week-total">
      <Row gap="md">
        <Column fill>
          <AppText role="heading" variant="subheading">
            {t('merchant.totals.week')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`merchant.totals.${role}.count`, { count: sumBy(week, (day) => day.orderCount) })}
          </AppText>
        </Column>
        <Price isStacked variant="amount" cents={sumBy(week, (day) => day.earnedCents)} />
      </Row>
      <Row align="stretch" role="radiogroup" style={styles.chart}>
        {week.map((day, index) => (
          <DayBar
            key={day.dayStart}
            day={day}
            maxCents={maxCents}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: 64, marginHorizontal: -spacing.xs },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  bar: { width: '68%', maxWidth: 32, borderRadius: radius.small - 4, transformOrigin: 'bottom' },
  label: { marginHorizontal: -spacing.xs, maxWidth: 64 },
});
