import type { Section } from '@super-delivery/domain';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components';
import { spacing } from '../../theme';

/** Leaves part of the previous chip visible. */
const LEADING_MARGIN = 64;

interface SectionChipsProps {
  sections: Section[];
  selectedId: string | undefined;
  onSelect: (sectionId: string) => void;
}

/** A row of chips that scrolls to keep the selected one in view. */
export function SectionChips({ sections, selectedId, onSelect }: SectionChipsProps) {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<string | undefined, number>());

  useEffect(() => {
    const offset = offsetsRef.current.get(selectedId) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - LEADING_MARGIN) });
  }, [selectedId]);

  function recordOffset(sectionId: string, offset: number) {
    offsetsRef.current.set(sectionId, offset);
    if (sectionId !== selectedId) return;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - LEADING_MARGIN), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {sections.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === selectedId}
          onLayout={(event) => recordOffset(id, event.nativeEvent.layout.x)}
          onPress={() => onSelect(id)}
          testID={`section-${id}`}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
