import { range } from 'es-toolkit';

import { Card, Column, Row, Skeleton } from '../../../components';
import { controlHeight, radius } from '../../../theme';

export function QueueSkeleton() {
  return (
    <Column gap="md">
      {range(2).map((index) => (
        <Card key={index}>
          <Row justify="space-between">
            <Skeleton width={88} height={28} />
            <Skeleton width={64} height={22} />
          </Row>
          <Skeleton width="45%" />
          <Skeleton width="70%" />
          <Skeleton width="55%" />
          <Skeleton height={controlHeight.button} radius={radius.pill} />
        </Card>
      ))}
    </Column>
  );
}
