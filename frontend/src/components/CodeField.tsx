import { normalizeNumericInput } from '@super-delivery/domain';
import { range } from 'es-toolkit';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radius } from '../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface CodeFieldProps {
  label: string;
  digitCount: number;
  value: string;
  /** Receives at most `digitCount` ASCII digits, whatever was typed or pasted. */
  onChangeText: (code: string) => void;
  error?: string;
  testID?: string;
}

/** One box per digit over a single input, so that paste and SMS autofill work. */
export function CodeField({
  label,
  digitCount,
  value,
  onChangeText,
  error,
  testID,
}: CodeFieldProps) {
  return (
    <Column gap="sm">
      <View>
        <Row gap="sm" aria-hidden>
          {range(digitCount).map((index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === value.length && styles.active,
                !!error && styles.invalid,
              ]}
            >
              <AppText variant="amount">{value[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          caretHidden
          aria-label={label}
          keyboardType="number-pad"
          autoComplete="one-time-code"
          value={value}
          onChangeText={(text) =>
            onChangeText(normalizeNumericInput(text).replace(/\D/g, '').slice(0, digitCount))
          }
          style={[StyleSheet.absoluteFill, styles.input]}
          testID={testID}
        />
      </View>
      {error ? (
        <AppText variant="caption" color="error" aria-live="polite">
          {error}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary, borderWidth: 2 },
  invalid: { borderColor: colors.error },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
