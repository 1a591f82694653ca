import { useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import { api, signOutReason, startSession } from '../../api/index.ts';
import { deviceIdentity } from '../../device/identity';
import { rules, type, useForm } from '../../forms/index.ts';
import { locale, t } from '../../i18n/index.ts';
import { Button, Doorway, ErrorNotice, Notice, Stack, Text, TextField } from '../../ui/index.ts';
import { offerBiometrics } from '../lock/index.ts';
import { askForPush } from '../push/index.ts';

const schema = type({ login: rules.text(254), password: rules.password() });

export function SignInScreen() {
  const reason = signOutReason.use();
  const passwordInput = useRef<TextInputInstance>(null);
  const form = useForm({
    schema,
    initial: { login: '', password: '' },
    async onSubmit(credentials) {
      signOutReason.set(null);
      const opened = await api('POST /sessions', { body: { ...credentials, ...deviceIdentity, locale } });
      await startSession(opened);
      // One question at a time, over the dashboard.
      if (opened.user.role !== 'staff') void offerBiometrics().then(askForPush);
    },
  });
  return (
    <Doorway title={t('signIn.title')} text={t('signIn.tagline')}>
      {reason && <Notice tone="warning" text={t(`errors.${reason}`)} />}
      <Stack gap="lg">
        <TextField
          {...form.field('login')}
          label={t('signIn.login')}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <TextField
          {...form.field('password')}
          ref={passwordInput}
          label={t('signIn.password')}
          secret
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <ErrorNotice error={form.error} />
      </Stack>
      <Button label={t('signIn.submit')} loading={form.submitting} onPress={form.submit} />
      <Text variant="caption" color="muted" align="center">
        {t('signIn.note')}
      </Text>
    </Doorway>
  );
}
