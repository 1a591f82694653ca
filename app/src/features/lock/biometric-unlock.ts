import { useEffect } from 'react';
import { AppState, Keyboard } from 'react-native';
import { session } from '../../api/index.ts';
import { biometricSupport, checkBiometrics } from '../../device/biometrics';
import { t } from '../../i18n/index.ts';
import { locked } from '../../state/locked.ts';
import { preferences, savePreferences } from '../../state/preferences.ts';
import { confirm } from '../../ui/index.ts';

const LOCK_AFTER_MS = 5 * 60_000;

export const askBiometrics = () =>
  checkBiometrics({ promptMessage: t('signIn.lockPrompt'), cancelLabel: t('common.cancel') });

/** It is turned on only once it has been seen to work. */
export async function enableBiometrics(): Promise<void> {
  if ((await askBiometrics()) === 'passed') await savePreferences({ biometric: true });
}

export async function offerBiometrics(): Promise<void> {
  if ((await biometricSupport()) !== 'ready') return;
  const accepted = await confirm({
    title: t('signIn.offerTitle'),
    message: t('signIn.offerText'),
    action: t('signIn.offerYes'),
    cancel: t('signIn.offerNo'),
  });
  if (accepted) await enableBiometrics();
}

export function lockIfEnabled(): void {
  if (!session.get() || !preferences.get().biometric) return;
  Keyboard.dismiss();
  locked.set(true);
}

export function useLockAfterAbsence(): void {
  useEffect(() => {
    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= Date.now();
      if (state !== 'active' || leftAt === undefined) return;
      const awayMs = Date.now() - leftAt;
      leftAt = undefined;
      // Setting the clock back must not be a way past the lock.
      if (awayMs >= LOCK_AFTER_MS || awayMs < 0) lockIfEnabled();
    });
    return () => subscription?.remove();
  }, []);
}
