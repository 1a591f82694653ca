import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useCallback, useEffect, useState } from 'react';
import { api, signOut, useAccount } from '../../api/index.ts';
import { rules, type, useForm } from '../../forms/index.ts';
import { t } from '../../i18n/index.ts';
import { locked } from '../../state/locked.ts';
import { Button, Doorway, ErrorNotice, Notice, Stack, TextField } from '../../ui/index.ts';
import { askBiometrics } from './biometric-unlock.ts';

const MAX_FAILURES = 3;

export function LockScreen() {
  const [failures, setFailures] = useState(0);
  const tryBiometrics = useCallback(async () => {
    const result = await askBiometrics();
    if (result === 'passed') locked.set(false);
    if (result === 'failed') setFailures((count) => count + 1);
    if (result === 'unavailable') setFailures(MAX_FAILURES);
  }, []);
  useEffect(() => void tryBiometrics(), [tryBiometrics]);

  return (
    <Doorway title={t('signIn.lockTitle')} text={useAccount()?.username ?? ''}>
      {failures >= MAX_FAILURES ? (
        <PasswordUnlock />
      ) : (
        <Stack gap="md">
          {failures > 0 && <Notice tone="warning" text={t('signIn.notRecognised')} />}
          <Button icon={FingerprintPattern} label={t('signIn.unlock')} onPress={tryBiometrics} />
          <Button variant="tinted" label={t('signIn.usePassword')} onPress={() => setFailures(MAX_FAILURES)} />
        </Stack>
      )}
      <Button variant="plain" label={t('account.signOut')} onPress={signOut} />
    </Doorway>
  );
}

const schema = type({ password: rules.password() });

function PasswordUnlock() {
  const form = useForm({
    schema,
    initial: { password: '' },
    async onSubmit(body) {
      await api('POST /me/password-checks', { body });
      locked.set(false);
    },
  });
  return (
    <Stack gap="lg">
      <TextField
        {...form.field('password')}
        label={t('signIn.password')}
        hint={t('signIn.passwordNeeded')}
        secret
        autoFocus
        autoComplete="current-password"
        onSubmitEditing={form.submit}
      />
      <ErrorNotice error={form.error} />
      <Button label={t('signIn.unlock')} loading={form.submitting} onPress={form.submit} />
    </Stack>
  );
}
