import { Code, Group, PasswordInput, SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReplyOf } from '@reseller/core/api';
import { QRCodeSVG } from 'qrcode.react';
import { useState } from 'react';
import { api, useRead } from '../../api/index.ts';
import { Form, useWriteForm } from '../../forms/index.ts';
import { common } from '../../i18n/index.ts';
import { Loaded, Page, Pill, Sheet } from '../../ui/index.ts';
import { CodeInput, NewPasswordInput } from './fields.tsx';
import { t } from './words.ts';

type Enrolment = ReplyOf<'POST /me/second-factor'>;

function PasswordForm() {
  const form = useWriteForm({
    initialValues: { currentPassword: '', newPassword: '', again: '' },
    toBody(read, { again, ...body }) {
      if (again !== body.newPassword) read.refuse('again', t('differs'));
      return body;
    },
    send: (body) => api('PUT /me/password', { body }),
    done: t('passwordChanged'),
    onSaved: (): void => form.setValues({ currentPassword: '', newPassword: '', again: '' }),
  });
  return (
    <Form form={form} submitLabel={t('changePassword')}>
      <PasswordInput
        label={t('currentPassword')}
        autoComplete="current-password"
        {...form.getInputProps('currentPassword')}
      />
      <NewPasswordInput {...form.getInputProps('newPassword')} />
      <PasswordInput label={t('repeatPassword')} autoComplete="new-password" {...form.getInputProps('again')} />
    </Form>
  );
}

function CodeForm({ enabled }: { enabled: boolean }) {
  const form = useWriteForm({
    initialValues: { code: '' },
    toBody: (read) => ({ enabled, code: read.text('code') }),
    send: (body) => api('PUT /me/second-factor', { body }),
    done: common('saved'),
  });
  return (
    <Form form={form} submitLabel={t(enabled ? 'turnOn' : 'turnOff')} danger={!enabled}>
      <CodeInput {...form.getInputProps('code')} />
    </Form>
  );
}

function TurnOn() {
  const [enrolment, setEnrolment] = useState<Enrolment>();
  const form = useWriteForm({
    initialValues: { password: '' },
    toBody: (_, values) => values,
    send: (body) => api('POST /me/second-factor', { body }),
    onSaved: setEnrolment,
  });
  if (!enrolment) {
    return (
      <Form form={form} submitLabel={t('start')}>
        <PasswordInput label={t('password')} autoComplete="current-password" {...form.getInputProps('password')} />
      </Form>
    );
  }
  return (
    <Stack>
      <Group>
        <QRCodeSVG value={enrolment.uri} size={176} marginSize={4} title={t('qrCode')} />
        <Stack gap="xs" flex={1} miw={180}>
          <Text>{t('scan')}</Text>
          <Code style={{ overflowWrap: 'anywhere' }}>{enrolment.secret}</Code>
        </Stack>
      </Group>
      <CodeForm enabled />
    </Stack>
  );
}

export default function AccountPage() {
  const me = useRead('GET /me', {});
  return (
    <Page title={t('account')}>
      <Loaded query={me}>
        {({ hasSecondFactor: isOn }) => (
          <SimpleGrid cols={{ base: 1, md: 2 }} maw={1000} style={{ alignItems: 'start' }}>
            <Sheet title={t('changePassword')}>
              <PasswordForm />
            </Sheet>
            <Sheet
              title={t('secondFactor')}
              hint={t('secondFactorHint')}
              actions={<Pill tone={isOn ? 'positive' : 'warning'}>{t(isOn ? 'on' : 'off')}</Pill>}
            >
              {isOn ? <CodeForm enabled={false} /> : <TurnOn />}
            </Sheet>
          </SimpleGrid>
        )}
      </Loaded>
    </Page>
  );
}
