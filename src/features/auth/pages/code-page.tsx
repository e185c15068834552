import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { requestCode, verifyCode } from '@/api/endpoints';
import { useApi } from '@/api/use-api';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { InlineError } from '@/components/inline-error';
import { TextButton } from '@/components/text-button';
import { useShowToast } from '@/components/toast';
import { Spacing } from '@/constants/design';
import { CODE_LENGTH, CodeInput } from '@/features/auth/components/code-input';
import { ResendButton } from '@/features/auth/components/resend-button';
import { SignInLayout } from '@/features/auth/components/sign-in-layout';
import { describeSignInError } from '@/features/auth/lib/sign-in-errors';
import { useSessionStore } from '@/features/auth/session-store';
import type { SignInScreenProps } from '@/navigation/routes';

export function CodePage({ navigation, route }: SignInScreenProps<'Code'>): ReactElement {
  const { email } = route.params;
  const api = useApi();
  const showToast = useShowToast();
  const startSession = useSessionStore((state) => state.startSession);
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const verification = useMutation({
    mutationFn: async (completeCode: string) => {
      const { token } = await verifyCode(api, { email, code: completeCode });
      await startSession({ token, email });
    },
    onError: (error) => setErrorMessage(describeSignInError(error)),
  });

  const codeRequest = useMutation({
    mutationFn: () => requestCode(api, email),
    onSuccess: () => {
      setCode('');
      setErrorMessage(null);
      setResendCount((count) => count + 1);
      showToast({ message: 'We sent you a new code', tone: 'success' });
    },
    onError: (error) => setErrorMessage(describeSignInError(error)),
  });

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) {
      setErrorMessage(`Enter all ${CODE_LENGTH} digits.`);
    } else if (!verification.isPending) {
      setErrorMessage(null);
      verification.mutate(submittedCode);
    }
  }

  function changeCode(digits: string): void {
    // Digits that are typed or pasted after a complete code replace it.
    const isReplacement = code.length === CODE_LENGTH && digits.length > CODE_LENGTH;
    const newCode = digits.slice(isReplacement ? CODE_LENGTH : 0).slice(0, CODE_LENGTH);
    setCode(newCode);
    setErrorMessage(null);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      submitCode(newCode);
    }
  }

  return (
    <SignInLayout
      description={
        <>
          Enter the {CODE_LENGTH}-digit code we sent to <AppText variant="button">{email}</AppText>
        </>
      }
      title="Check your e-mail"
    >
      <CodeInput code={code} isInvalid={errorMessage !== null} onChangeDigits={changeCode} />
      {errorMessage !== null && <InlineError message={errorMessage} />}
      <View style={styles.actions}>
        <Button isBusy={verification.isPending} label="Sign in" onPress={() => submitCode(code)} />
        <View style={styles.links}>
          <ResendButton
            isDisabled={codeRequest.isPending}
            key={resendCount}
            onPress={codeRequest.mutate}
          />
          <TextButton label="Change e-mail" onPress={() => navigation.goBack()} />
        </View>
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  actions: { gap: Spacing.xxs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Spacing.md,
  },
});
