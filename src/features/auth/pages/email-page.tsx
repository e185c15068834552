import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { requestCode } from '@/api/endpoints';
import { useApi } from '@/api/use-api';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Disclaimer } from '@/components/disclaimer';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { TextField } from '@/components/text-field';
import { Spacing } from '@/constants/design';
import { SignInLayout } from '@/features/auth/components/sign-in-layout';
import { describeSignInError, INVALID_EMAIL_MESSAGE } from '@/features/auth/lib/sign-in-errors';
import { type SessionEndReason, useSessionStore } from '@/features/auth/session-store';
import type { SignInScreenProps } from '@/navigation/routes';

// The permissive pattern only catches typing mistakes; the server decides what is deliverable.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const HEADINGS: Record<SessionEndReason, { title: string; description: string }> = {
  signed_out: {
    title: 'Can I park here?',
    description: 'Snap the signs on the pole. Get a clear answer and the time to move.',
  },
  expired: {
    title: 'Sign in again',
    description: 'Your session has ended. Your reminders and pending scans are safe.',
  },
  account_deleted: {
    title: 'Account deleted',
    description: 'Your scans and photos are gone. Sign in whenever you want a fresh start.',
  },
};

export function EmailPage({ navigation }: SignInScreenProps<'Email'>): ReactElement {
  const api = useApi();
  const endReason = useSessionStore((state) => state.endReason);
  const [emailText, setEmailText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestCode(api, email),
    onSuccess: (_, email) => navigation.navigate('Code', { email }),
    onError: (error) => setErrorMessage(describeSignInError(error)),
  });

  function submitEmail(): void {
    const email = emailText.trim().toLowerCase();
    if (!EMAIL_PATTERN.test(email)) {
      setErrorMessage(INVALID_EMAIL_MESSAGE);
    } else if (!codeRequest.isPending) {
      setErrorMessage(null);
      codeRequest.mutate(email);
    }
  }

  return (
    <SignInLayout {...HEADINGS[endReason ?? 'signed_out']}>
      <TextField
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        errorMessage={errorMessage}
        inputMode="email"
        label="E-mail"
        onChangeText={(text) => {
          setEmailText(text);
          setErrorMessage(null);
        }}
        onSubmitEditing={submitEmail}
        placeholder="name@example.com"
        submitBehavior="submit"
        value={emailText}
      />
      <Button isBusy={codeRequest.isPending} label="Send code" onPress={submitEmail} />
      {endReason !== 'expired' && (
        <AppText align="center" color="neutral" variant="caption">
          New here? This also creates your account.
        </AppText>
      )}
      <View style={styles.footer}>
        <ListGroup>
          <ListRow icon="checkmark-circle" title="Yes, no or yes with limits" tone="success" />
          <ListRow icon="alarm" title="A reminder before time runs out" tone="warning" />
          <ListRow icon="walk" title="Directions back to your car" />
        </ListGroup>
        <Disclaimer />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ footer: { gap: Spacing.md, marginTop: 'auto' } });
