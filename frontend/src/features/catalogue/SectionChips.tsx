import type { Section } from '@super-delivery/domain';
import { useRef } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';

import { Chip } from '../../components';
import { spacing } from '../../theme';

interface SectionChipsProps {
  sections: Section[];
  selectedId: string;
  onSelect: (sectionId: string) => void;
}

/** A row of sections that scrolls the selected one into view. */
export function SectionChips({ sections, selectedId, onSelect }: SectionChipsProps) {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToChip({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * spacing.xxl) });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {sections.map(({ id, name }) => (
        <Chip
          // Selection remounts the chip, so that its onLayout runs.
          key={`${id}:${id === selectedId}`}
          label={name}
          isSelected={id === selectedId}
          onLayout={id === selectedId ? scrollToChip : undefined}
          onPress={() => onSelect(id)}
          testID="section-chip"
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
