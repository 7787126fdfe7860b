import { calculateSubtotalCents, formatUsd, type StoreCategory } from '@super-delivery/domain';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { getLineKey, type CartLine } from './cart';
import { changeLine } from './cartStore';
import { NoteSheet } from './NoteSheet';
import { AppText, Column, Photo, QuantityStepper, Row, Touchable } from '../../components';
import { spacing } from '../../theme';

/** In a narrower window, a photo would leave too little room for the name. */
const MIN_WIDTH_FOR_PHOTO = 350;

function CartLineRow({ line, category }: { line: CartLine; category: StoreCategory }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [isEditingNote, setIsEditingNote] = useState(false);
  return (
    <Row gap="sm" style={styles.row} testID={`cart-line-${line.productId}`}>
      <Touchable
        accessibilityHint={t('cart.itemNote')}
        style={styles.summary}
        onPress={() => setIsEditingNote(true)}
      >
        {width / fontScale >= MIN_WIDTH_FOR_PHOTO && (
          <Photo
            photoUrl={line.photoUrl}
            fallback={category}
            tint={category}
            style={styles.photo}
          />
        )}
        <Column fill>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {line.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {[formatUsd(calculateSubtotalCents([line])), line.note].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
      </Touchable>
      <QuantityStepper
        variant="outline"
        name={line.name}
        min={0}
        value={line.qty}
        onChange={(qty) => changeLine(line, { qty })}
      />
      <NoteSheet
        isVisible={isEditingNote}
        title={t('cart.itemNote')}
        placeholder={category === 'food' ? t('cart.itemNoteExample') : t('cart.addNote')}
        savedText={line.note}
        onSave={(note) => changeLine(line, { note })}
        onClose={() => setIsEditingNote(false)}
      />
    </Row>
  );
}

export function CartLineList({ lines, category }: { lines: CartLine[]; category: StoreCategory }) {
  return (
    <View>
      {lines.map((line, index) => (
        <Fragment key={getLineKey(line)}>
          {index > 0 && <Divider />}
          <CartLineRow line={line} category={category} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 52, height: 52, borderRadius: 14 },
});
