import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, controlHeight, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isPill
      isLabelHidden
      label={props.placeholder}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="search" color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            variant="plain"
            color="textSecondary"
            style={styles.clearButton}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

interface SearchButtonProps {
  label: string;
  onPress: () => void;
  testID?: string;
}

/** Looks like a `SearchField` and opens a search screen. */
export function SearchButton({ label, ...props }: SearchButtonProps) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name="search" color="textSecondary" />
      <AppText color="textSecondary" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
  button: {
    minHeight: controlHeight.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
});
