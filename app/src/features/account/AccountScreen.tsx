import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Percent from 'lucide-react-native/icons/percent';
import Plug from 'lucide-react-native/icons/plug';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import { type Account, useAccount } from '../../api/index.ts';
import { t } from '../../i18n/index.ts';
import { makeStyles, Row, radius, Screen, Section, Stack, Text } from '../../ui/index.ts';

export function AccountScreen() {
  const { navigate } = useNavigation();
  const account = useAccount();
  const isReseller = account?.role === 'reseller';
  return (
    <Screen variant="band" title={t('common.tabs.account')} band={account && <Profile account={account} />}>
      {isReseller && (
        <Section title={t('account.selling')}>
          <Row icon={Plug} title={t('account.integrations')} onPress={() => navigate('Integrations')} />
          <Row icon={Tags} title={t('account.listings')} onPress={() => navigate('Listings')} />
          <Row icon={Percent} title={t('account.priceRules')} onPress={() => navigate('PriceRules')} />
          <Row icon={Trophy} title={t('account.buybox')} onPress={() => navigate('Buybox')} />
          <Row icon={Send} title={t('account.jobs')} onPress={() => navigate('Jobs')} />
        </Section>
      )}
      <Section title={t('account.money')}>
        {isReseller && <Row icon={ChartColumn} title={t('account.reports')} onPress={() => navigate('Reports')} />}
        <Row icon={ReceiptText} title={t('account.statement')} onPress={() => navigate('Statement')} />
        <Row icon={Wallet} title={t('account.topUps')} onPress={() => navigate('TopUps')} />
      </Section>
      <Section title={t('account.general')}>
        <Row icon={Megaphone} title={t('account.announcements')} onPress={() => navigate('Announcements')} />
        <Row icon={Settings} title={t('account.settings.title')} onPress={() => navigate('Settings')} />
      </Section>
    </Screen>
  );
}

function Profile({ account: { username, email, role } }: { account: Account }) {
  const [initial = ''] = username;
  return (
    <Stack row gap="lg">
      <View aria-hidden style={useStyles().avatar}>
        <Text variant="title" color="onHeader" maxFontSizeMultiplier={1}>
          {initial.toUpperCase()}
        </Text>
      </View>
      <Stack grow>
        <Text variant="heading" color="onHeader">
          {username}
        </Text>
        <Text variant="caption" color="onHeaderMuted">
          {t(role === 'reseller' ? 'account.reseller' : 'account.customer')}
        </Text>
        <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
          {email}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.headerWash,
  },
}));
