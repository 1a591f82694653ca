import { LIMITS } from '@reseller/core';
import { useApiMutation } from '../../api/index.ts';
import { rules, type, useDiscardGuard, useForm } from '../../forms/index.ts';
import { t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button, ErrorNotice, Screen, Section, TextField, toast } from '../../ui/index.ts';

const { min } = LIMITS.passwordLength;
const schema = type({ currentPassword: rules.password(), newPassword: rules.password(min) });

export function PasswordScreen({ navigation }: ScreenProps<'Password'>) {
  const change = useApiMutation('PUT /me/password', { refreshes: ['account'] });
  const form = useForm({
    schema,
    initial: { currentPassword: '', newPassword: '' },
    async onSubmit(body) {
      await change.mutateAsync({ body });
      toast(t('account.password.changed'));
      navigation.goBack();
    },
  });
  useDiscardGuard(form.dirty);
  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button writes label={t('common.save')} loading={form.submitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen title={t('account.password.title')} footer={footer}>
      <Section padded note={t('account.password.note')}>
        <TextField
          {...form.field('currentPassword')}
          label={t('account.password.current')}
          secret
          autoComplete="current-password"
        />
        <TextField
          {...form.field('newPassword')}
          label={t('account.password.new')}
          hint={t('problems.minCharacters', { count: min })}
          secret
          autoComplete="new-password"
          onSubmitEditing={form.submit}
        />
      </Section>
    </Screen>
  );
}
