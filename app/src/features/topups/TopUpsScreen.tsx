import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { usePagedQuery } from '../../api/index.ts';
import { formatDateTime, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Amount, Button, IconBadge, PagedList, Row, Screen, StatusPill } from '../../ui/index.ts';
import { STATUS_LOOKS, type TopUp } from './statuses.ts';

export function TopUpsScreen({ navigation }: ScreenProps<'TopUps'>) {
  const topUps = usePagedQuery('GET /top-ups', { topic: 'topup', keepOffline: true });
  const footer = (
    <Button writes label={t('topups.title')} onPress={() => navigation.navigate('TopUp', undefined, { pop: true })} />
  );
  return (
    <Screen list title={t('account.topUps')} footer={footer}>
      <PagedList
        query={topUps}
        keyOf={({ id }) => id}
        renderItem={(topUp) => <TopUpRow {...topUp} />}
        empty={{ icon: Wallet, title: t('topups.empty'), text: t('topups.emptyHint') }}
      />
    </Screen>
  );
}

function TopUpRow({ id, method, status, amount, credited, reason, createdAt }: TopUp) {
  const { navigate } = useNavigation();
  return (
    <Row
      leading={<IconBadge icon={method === 'card' ? CreditCard : Landmark} tone="neutral" />}
      title={t(`topups.methods.${method}`)}
      subtitle={[formatDateTime(createdAt), reason].filter(Boolean).join('\n')}
      trailing={
        <>
          <Amount value={credited ?? amount} kind={credited ? 'movement' : 'plain'} strong />
          <StatusPill label={t(`topups.statuses.${status}`)} tone={STATUS_LOOKS[status].tone} />
        </>
      }
      chevron={false}
      onPress={() => navigate('TopUpResult', { id })}
    />
  );
}
