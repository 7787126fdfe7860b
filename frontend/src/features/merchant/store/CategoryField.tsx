import { STORE_CATEGORIES, type StoreCategory } from '@super-delivery/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, getStoreArt, Illustration, Row, Touchable } from '../../../components';
import { colors, radius, spacing, tints } from '../../../theme';
import { FieldGroup } from '../FieldGroup';

interface CategoryFieldProps {
  value: StoreCategory;
  onChange: (category: StoreCategory) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps) {
  const { t } = useTranslation();
  return (
    <FieldGroup label={t('merchant.store.category')}>
      <Row gap="sm" align="flex-start" role="radiogroup">
        {STORE_CATEGORIES.map((category) => {
          const { name, tint } = getStoreArt(category);
          const isSelected = category === value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(category)}
              style={styles.option}
              testID={`store-category-${category}`}
            >
              <View
                style={[
                  styles.tile,
                  { backgroundColor: tints[tint] },
                  isSelected && styles.selected,
                ]}
              >
                <Illustration name={name} size={40} />
              </View>
              <AppText
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'primary' : 'textSecondary'}
                align="center"
              >
                {t(`common.storeCategories.${category}`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.xs },
  tile: {
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
});
