import { Button, Center, Paper, PasswordInput, TextInput, Title } from '@mantine/core';
import { useState } from 'react';
import { isRefusal } from '../../api/index.ts';
import { Form, useWriteForm } from '../../forms/index.ts';
import { common, LANGUAGE_NAMES, otherLanguage, switchLanguage } from '../../i18n/index.ts';
import { CodeInput } from './fields.tsx';
import { signIn } from './sign-in.ts';
import { t } from './words.ts';

export function SignInPage() {
  const [asksCode, setAsksCode] = useState(false);
  const form = useWriteForm({
    initialValues: { login: '', password: '', code: '' },
    toBody: (read, { password }) => ({ login: read.text('login'), password, code: read.optional(read.text, 'code') }),
    send: (credentials) =>
      signIn(credentials).catch((error: unknown) => {
        if (asksCode || !isRefusal(error, 'code_required')) throw error;
        setAsksCode(true);
      }),
  });
  const languageSwitch = (
    <Button variant="subtle" me="auto" px="xs" lang={otherLanguage} onClick={switchLanguage}>
      {LANGUAGE_NAMES[otherLanguage]}
    </Button>
  );
  return (
    <Center component="main" mih="100dvh" p="md" bg="var(--header)">
      <title>{common('backOffice')}</title>
      <Paper radius={24} p="xl" w={400}>
        <Title mb="md">{common('backOffice')}</Title>
        <Form form={form} submitLabel={t('signIn')} otherActions={languageSwitch}>
          <TextInput
            label={t('login')}
            autoComplete="username"
            autoCapitalize="none"
            autoFocus
            {...form.getInputProps('login')}
          />
          <PasswordInput label={t('password')} autoComplete="current-password" {...form.getInputProps('password')} />
          {asksCode && <CodeInput autoFocus {...form.getInputProps('code')} />}
        </Form>
      </Paper>
    </Center>
  );
}
