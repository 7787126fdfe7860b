import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IllustrationTile, ListRow, type CategoryArt } from '../../components';
import { spacing } from '../../theme';

export function HomeCard({ art, ...props }: ComponentProps<typeof ListRow> & { art: CategoryArt }) {
  return (
    <Card style={styles.card}>
      <ListRow leading={<IllustrationTile {...art} size={46} />} {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, paddingHorizontal: spacing.md } });
