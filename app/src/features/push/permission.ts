import { askPushPermission, type PushPermission, readPushPermission } from '../../device/notifications';
import { t } from '../../i18n/index.ts';
import { createStore } from '../../state/store.ts';

export const pushPermission = createStore<PushPermission | undefined>(undefined);

export async function refreshPushPermission(): Promise<void> {
  pushPermission.set(await readPushPermission(t('account.settings.notifications')));
}

export async function askForPush(): Promise<void> {
  await refreshPushPermission();
  if (pushPermission.get() === 'askable') pushPermission.set(await askPushPermission());
}
