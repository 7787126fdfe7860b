import { range } from 'es-toolkit';

import { Column, Skeleton } from '../../components';
import { controlHeight, radius } from '../../theme';

/** The skeleton of a form with a photo above its fields. */
export function FormSkeleton() {
  return (
    <Column gap="lg">
      <Skeleton height={160} radius={radius.card} />
      {range(4).map((index) => (
        <Column key={index} gap="sm">
          <Skeleton width="30%" />
          <Skeleton height={controlHeight.input} radius={radius.input} />
        </Column>
      ))}
    </Column>
  );
}
