import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { BackButton, Column, Row, SearchField } from '../../components';
import { spacing } from '../../theme';

export function SearchHeader(props: ComponentProps<typeof SearchField>) {
  return (
    <Row gap="md" style={styles.header}>
      <BackButton />
      <Column fill>
        <SearchField autoFocus testID="search-input" {...props} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
