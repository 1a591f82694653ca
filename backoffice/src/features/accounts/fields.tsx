import { PasswordInput, type PasswordInputProps, TextInput, type TextInputProps } from '@mantine/core';
import { LIMITS } from '@reseller/core';
import { t } from './words.ts';

export function CodeInput(input: TextInputProps) {
  return <TextInput label={t('code')} inputMode="numeric" autoComplete="one-time-code" {...input} />;
}

export function NewPasswordInput(input: PasswordInputProps) {
  const description = t('passwordHint', { min: LIMITS.passwordLength.min });
  return <PasswordInput label={t('newPassword')} description={description} autoComplete="new-password" {...input} />;
}
