import { serverUrl, signOut } from '../../api/index.ts';
import { openPage } from '../../device/browser-sheet';
import { t } from '../../i18n/index.ts';
import { Button, Doorway, Stack } from '../../ui/index.ts';

export function StaffOnlyScreen() {
  return (
    <Doorway title={t('signIn.staffTitle')} text={t('signIn.staffText')}>
      <Stack gap="sm">
        <Button label={t('signIn.openBackOffice')} onPress={() => openPage(serverUrl('/admin'))} />
        <Button label={t('account.signOut')} variant="plain" onPress={signOut} />
      </Stack>
    </Doorway>
  );
}
