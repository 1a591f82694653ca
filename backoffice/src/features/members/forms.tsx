import { NativeSelect, Text, TextInput } from '@mantine/core';
import type { ItemOf } from '@reseller/core/api';
import { useState } from 'react';
import { useNavigate } from 'react-router';
import { v4 as uuid } from 'uuid';
import { api } from '../../api/index.ts';
import { FigureInput, Form, useWriteForm } from '../../forms/index.ts';
import { common, formatAmount, parseAmount } from '../../i18n/index.ts';
import { NewPasswordInput } from '../accounts/index.ts';
import { t } from './words.ts';

export type Member = ItemOf<'GET /admin/users'>;

const ROLES = ['reseller', 'customer', 'staff'] as const;

export function NewMemberForm() {
  const navigate = useNavigate();
  const form = useWriteForm({
    initialValues: { username: '', email: '', password: '', role: 'reseller' as Member['role'] },
    toBody: (read, values) => ({ ...values, username: read.text('username'), email: read.text('email') }),
    send: (body) => api('POST /admin/users', { body }),
    onSaved: ({ id }) => void navigate(`/members/${id}`),
  });
  return (
    <Form form={form} submitLabel={t('create')}>
      <TextInput label={t('username')} autoComplete="off" data-autofocus {...form.getInputProps('username')} />
      <TextInput label={t('email')} inputMode="email" autoComplete="off" {...form.getInputProps('email')} />
      <NewPasswordInput label={t('password')} {...form.getInputProps('password')} />
      <NativeSelect
        label={t('role')}
        data={ROLES.map((value) => ({ value, label: t(value) }))}
        {...form.getInputProps('role')}
      />
    </Form>
  );
}

export function ResetPasswordForm({ id }: { id: string }) {
  const form = useWriteForm({
    initialValues: { password: '' },
    toBody: (_, values) => values,
    send: (body) => api('PATCH /admin/users/{id}', { params: { id }, body }),
    done: common('saved'),
  });
  return (
    <Form form={form} submitLabel={t('resetPassword')}>
      <Text>{t('resetHint')}</Text>
      <NewPasswordInput data-autofocus {...form.getInputProps('password')} />
    </Form>
  );
}

function echo(typed: string): string {
  const amount = parseAmount(typed);
  if (!amount) return t('adjust');
  return amount > 0n ? t('credit', { amount: formatAmount(amount) }) : t('debit', { amount: formatAmount(-amount) });
}

export function AdjustmentForm({ id }: { id: string }) {
  // Kept across tries, so that one whose answer was lost cannot move the money twice.
  const [idempotencyKey] = useState(() => uuid());
  const form = useWriteForm({
    initialValues: { amount: '', reason: '' },
    toBody: (read) => ({ amount: read.amount('amount'), reason: read.text('reason') }),
    send: (body) => api('POST /admin/users/{id}/adjustments', { params: { id }, body, idempotencyKey }),
    done: ({ balance }) => t('newBalance', { amount: formatAmount(balance) }),
  });
  return (
    <Form form={form} submitLabel={echo(form.values.amount)}>
      <FigureInput
        unit="₺"
        inputMode="text"
        label={common('amount')}
        description={t('signHint')}
        data-autofocus
        {...form.getInputProps('amount')}
      />
      <TextInput label={common('reason')} description={t('reasonHint')} {...form.getInputProps('reason')} />
    </Form>
  );
}

export const STATUS_TONES = { active: 'positive', disabled: 'negative' } as const;
