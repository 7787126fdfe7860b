import { range } from 'es-toolkit';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radius as radii } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.small,
  style,
}: SkeletonProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.outline },
        !isMotionReduced && PULSE_ANIMATION,
        style,
      ]}
    />
  );
}

/** The skeleton of a list of cards, each with a thumbnail and two lines. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Column gap="md">
      {range(rowCount).map((index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={52} height={52} radius={radii.input} />
            <Column fill gap="sm">
              <Skeleton width="60%" />
              <Skeleton width="85%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
