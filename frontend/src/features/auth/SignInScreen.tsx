import { mobileNumberSchema } from '@super-delivery/domain';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { LanguageChip } from './LanguageChip';
import { SignInHero } from './SignInHero';
import { useRequestSignInCode } from './useRequestSignInCode';
import {
  AppText,
  Button,
  Column,
  FormTextField,
  Row,
  SubmitButton,
  useBottomPadding,
} from '../../components';
import { formatError } from '../../i18n/format';
import { useIsOnline } from '../../services/connectivity';
import { useSchemaForm } from '../../services/forms';
import { colors, radius, spacing } from '../../theme';

/** Keeps the field's message and the button above the keyboard. */
const KEYBOARD_OFFSET = 140;

const formSchema = z.object({ phone: mobileNumberSchema });

export function SignInScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomPadding();
  const form = useSchemaForm(formSchema, { phone: '' });
  const requestCode = useRequestSignInCode(() => router.navigate('/verify-code'));
  const submitForm = form.handleSubmit(({ phone }) => requestCode.mutate(phone));

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="sign-in-screen"
    >
      {isFocused && isOnline && <StatusBar style="light" />}
      <SignInHero />
      <Column gap="lg" style={[styles.sheet, { paddingBottom }]}>
        <Column>
          <Row gap="md">
            <AppText role="heading" variant="heading" style={styles.title}>
              {t('auth.phoneTitle')}
            </AppText>
            <LanguageChip />
          </Row>
          <AppText variant="caption" color="textSecondary">
            {t('auth.phoneHint')}
          </AppText>
        </Column>
        <FormTextField
          isLabelHidden
          control={form.control}
          name="phone"
          label={t('auth.phoneTitle')}
          placeholder="12 345 678"
          keyboardType="phone-pad"
          autoComplete="tel"
          leading={
            <AppText variant="title" style={styles.countryCode}>
              +855
            </AppText>
          }
          error={requestCode.error ? formatError(requestCode.error) : undefined}
          onSubmitEditing={submitForm}
          testID="phone-input"
        />
        <SubmitButton
          label={t('auth.signIn')}
          isLoading={requestCode.isPending}
          onPress={submitForm}
          testID="sign-in"
        />
        <Column align="center">
          <AppText variant="small" color="textSecondary" align="center">
            {t('auth.consent')}
          </AppText>
          <Row gap="lg" justify="center" wrap>
            <Button
              isCompact
              variant="text"
              label={t('auth.terms')}
              onPress={() => router.push('/legal/terms')}
            />
            <Button
              isCompact
              variant="text"
              label={t('auth.privacy')}
              onPress={() => router.push('/legal/privacy')}
            />
          </Row>
        </Column>
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sheet: {
    marginTop: -radius.sheet,
    paddingTop: spacing.screen,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
  countryCode: { paddingRight: spacing.md, borderRightWidth: 1, borderRightColor: colors.outline },
});
