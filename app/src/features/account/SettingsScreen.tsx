import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState } from 'react';
import { signOut, updateAccount, useAccount, useApiMutation, useInForeground, useOnline } from '../../api/index.ts';
import { type BiometricSupport, biometricSupport } from '../../device/biometrics';
import { openSettings } from '../../device/system-settings';
import { locale, t } from '../../i18n/index.ts';
import { preferences, savePreferences } from '../../state/preferences.ts';
import { confirm, Row, Screen, Section, SwitchRow, toastError } from '../../ui/index.ts';
import { enableBiometrics } from '../lock/index.ts';
import { askForPush, pushPermission } from '../push/index.ts';

async function askToSignOut(): Promise<void> {
  const question = {
    title: t('account.signOutTitle'),
    message: t('account.signOutText'),
    action: t('account.signOut'),
  };
  if (await confirm({ ...question, destructive: true })) await signOut();
}

export function SettingsScreen() {
  const { navigate } = useNavigation();
  return (
    <Screen title={t('account.settings.title')}>
      <Section>
        <Row
          icon={Languages}
          title={t('account.settings.language')}
          subtitle={t('account.settings.languageHint')}
          trailing={`${t('account.settings.languageName')} · ${locale}`}
        />
        <SwitchRow
          icon={EyeOff}
          title={t('common.hideAmounts')}
          value={preferences.use().hideAmounts}
          onChange={(hideAmounts) => savePreferences({ hideAmounts }).catch(toastError)}
        />
      </Section>
      <Section title={t('account.settings.security')}>
        <BiometricSwitch />
        <Row icon={Smartphone} title={t('account.sessions.title')} onPress={() => navigate('Sessions')} />
        <Row icon={KeyRound} title={t('account.password.title')} onPress={() => navigate('Password')} />
      </Section>
      <NotificationSettings />
      <Section>
        <Row icon={LogOut} title={t('account.signOut')} color="negative" chevron={false} onPress={askToSignOut} />
      </Section>
    </Screen>
  );
}

function BiometricSwitch() {
  const { biometric } = preferences.use();
  const inForeground = useInForeground();
  const [support, setSupport] = useState<BiometricSupport>();
  // Read again on return, since the member may have gone to enrol a finger.
  useEffect(() => {
    if (inForeground) void biometricSupport().then(setSupport);
  }, [inForeground]);
  return (
    <SwitchRow
      icon={FingerprintPattern}
      title={t('account.settings.biometric')}
      subtitle={t(`account.settings.${!support || support === 'ready' ? 'biometricHint' : support}`)}
      value={biometric}
      disabled={support !== 'ready' && !biometric}
      onChange={(on) => (on ? enableBiometrics() : savePreferences({ biometric: false })).catch(toastError)}
    />
  );
}

function NotificationSettings() {
  const account = useAccount();
  const online = useOnline();
  const permission = pushPermission.use();
  const save = useApiMutation('PATCH /me', { refreshes: ['account'] });
  const toggle = (name: 'notifyOrders' | 'notifyAnnouncements') => ({
    title: t(`account.settings.${name}`),
    value: (save.isPending ? save.variables.body?.[name] : undefined) ?? account?.[name] ?? false,
    disabled: !online,
    onChange: (on: boolean) => save.mutateAsync({ body: { [name]: on } }).then(updateAccount, toastError),
  });
  return (
    <Section title={t('account.settings.notifications')}>
      {(permission === 'denied' || permission === 'askable') && (
        <Row
          icon={BellOff}
          color="warning"
          title={t('account.settings.pushDenied')}
          subtitle={t(permission === 'denied' ? 'account.settings.pushDeniedHint' : 'account.settings.pushAskHint')}
          onPress={permission === 'denied' ? openSettings : askForPush}
        />
      )}
      <SwitchRow icon={Package} {...toggle('notifyOrders')} />
      <SwitchRow icon={Megaphone} {...toggle('notifyAnnouncements')} />
    </Section>
  );
}
