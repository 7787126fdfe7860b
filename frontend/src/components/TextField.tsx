import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, controlHeight, fontFamilies, MAX_FONT_SCALE, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Column } from './Layout';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then only read by screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isPill?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, isLabelHidden, hint, error, leading, trailing, isPill, style, ...inputProps } =
    props;
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = error ? colors.error : isFocused ? colors.primary : colors.outline;
  const message = error ?? hint;
  return (
    <Column gap="xs">
      {!isLabelHidden && <AppText variant="captionStrong">{label}</AppText>}
      <View style={[styles.frame, isPill && styles.pill, { borderColor }]}>
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.highlight}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {message ? (
        <AppText variant="caption" color={error ? 'error' : 'textSecondary'} aria-live="polite">
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to a string field of a `useSchemaForm` form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.input,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  pill: { borderRadius: radius.pill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: controlHeight.input - 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.textPrimary,
    // The frame's border shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // The line height fits Khmer subscripts, since either script can be typed.
  multiline: {
    lineHeight: 26,
    minHeight: 96,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
