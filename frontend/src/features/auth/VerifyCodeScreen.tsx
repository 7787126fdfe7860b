import { formatPhoneNumber, SECOND_MS, SIGN_IN_CODE_LENGTH } from '@super-delivery/domain';
import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingSignIn } from './pendingSignIn';
import { useRequestSignInCode } from './useRequestSignInCode';
import {
  AppText,
  Button,
  CodeField,
  Column,
  IllustrationTile,
  ScreenHeader,
  ScrollScreen,
  SubmitButton,
} from '../../components';
import { formatError } from '../../i18n/format';
import { useBackendMutation } from '../../services/operations';
import { useServerTime } from '../../services/serverClock';
import { showToast } from '../../services/toast';

function CodeForm({ phone, resendAt }: { phone: string; resendAt: number }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const seconds = Math.ceil((resendAt - useServerTime(SECOND_MS)) / SECOND_MS);
  // A code works once, so a retry after a failed `signIn` reuses the token that it bought.
  const customTokenRef = useRef<string | null>(null);
  const signIn = useBackendMutation(
    async (backend, typedCode: string) => {
      customTokenRef.current ??= (
        await backend.callOperation('verifySignInCode', { phone, code: typedCode })
      ).customToken;
      await backend.signIn(customTokenRef.current);
    },
    { showsErrorToast: false },
  );
  const resendCode = useRequestSignInCode(() => {
    setCode('');
    signIn.reset();
    showToast(t('auth.codeResent'));
  });
  const isSigningIn = signIn.isPending || signIn.isSuccess;
  const error = signIn.error ?? resendCode.error;

  function changeCode(nextCode: string) {
    if (isSigningIn || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate(nextCode);
    else signIn.reset();
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('auth.codeTitle')} />}
      footer={
        <SubmitButton
          label={t('common.continue')}
          isLoading={isSigningIn}
          onPress={() => signIn.mutate(code)}
          testID="verify-code"
        />
      }
    >
      <Column gap="md" align="center">
        <IllustrationTile isRound name="phone" tint="ride" size={88} />
        <AppText color="textSecondary" align="center">
          {t('auth.codeSentTo', { phone: formatPhoneNumber(phone) })}
        </AppText>
      </Column>
      <CodeField
        label={t('auth.codeTitle')}
        digitCount={SIGN_IN_CODE_LENGTH}
        value={code}
        onChangeText={changeCode}
        error={error ? formatError(error) : undefined}
        testID="code-input"
      />
      <Button
        isCompact
        variant="text"
        label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
        disabled={seconds > 0}
        isLoading={resendCode.isPending}
        onPress={() => resendCode.mutate(phone)}
        testID="resend-code"
      />
    </ScrollScreen>
  );
}

export function VerifyCodeScreen() {
  const pending = usePendingSignIn((state) => state.pending);
  return pending ? <CodeForm {...pending} /> : <Redirect href="/sign-in" />;
}
