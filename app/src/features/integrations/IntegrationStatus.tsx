import { useNavigation } from '@react-navigation/native';
import Plug from 'lucide-react-native/icons/plug';
import { t } from '../../i18n/index.ts';
import { EmptyState, StatusPill, type Tone } from '../../ui/index.ts';
import type { Integration } from './queries.ts';

const TONES: Record<Integration['status'], Tone> = {
  none: 'neutral',
  untested: 'warning',
  ok: 'positive',
  failed: 'negative',
  syncing: 'info',
  removing: 'warning',
};

export function IntegrationStatus({ status }: Pick<Integration, 'status'>) {
  return <StatusPill tone={TONES[status]} label={t(`integrations.status.${status}`)} />;
}

export function NothingConnected() {
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon={Plug}
      title={t('integrations.noneConnected')}
      text={t('integrations.noneConnectedHint')}
      action={{ label: t('account.integrations'), onPress: () => navigate('Integrations') }}
    />
  );
}
