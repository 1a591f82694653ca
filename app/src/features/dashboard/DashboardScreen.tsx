import { useNavigation } from '@react-navigation/native';
import { PLATFORM_NAMES } from '@reseller/core';
import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { View } from 'react-native';
import { formatCount, t } from '../../i18n/index.ts';
import { preferences, savePreferences } from '../../state/preferences.ts';
import {
  Amount,
  Button,
  IconButton,
  makeStyles,
  Notice,
  QueryView,
  Row,
  radius,
  Screen,
  Section,
  Stack,
  Text,
  Touchable,
  toastError,
} from '../../ui/index.ts';
import { AnnouncementRow } from '../announcements/index.ts';
import { TransactionRow } from '../statement/index.ts';
import { Figures } from './Figures.tsx';
import { FirstSteps } from './FirstSteps.tsx';
import { type Dashboard, useDashboard } from './queries.ts';

const HIGHEST_BADGE = 9;

export function DashboardScreen() {
  const dashboard = useDashboard();
  const { hideAmounts } = preferences.use();
  const actions = (
    <>
      <IconButton
        icon={hideAmounts ? EyeOff : Eye}
        color="onHeader"
        label={t(hideAmounts ? 'common.showAmounts' : 'common.hideAmounts')}
        onPress={() => savePreferences({ hideAmounts: !hideAmounts }).catch(toastError)}
      />
      <NotificationsBell unread={dashboard.data?.unreadNotifications ?? 0} />
    </>
  );
  return (
    <Screen
      variant="band"
      title={t('common.tabs.dashboard')}
      actions={actions}
      band={<Balance balance={dashboard.data?.balance} />}
      onRefresh={dashboard.refetch}
    >
      <QueryView query={dashboard}>{(data) => <Overview {...data} />}</QueryView>
    </Screen>
  );
}

function NotificationsBell({ unread }: { unread: number }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const label = unread > 0 ? t('dashboard.unread', { count: unread }) : t('account.settings.notifications');
  return (
    <View>
      <IconButton icon={Bell} color="onHeader" label={label} onPress={() => navigate('Notifications')} />
      {unread > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text
            variant="caption"
            strong
            color="header"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.count}
          >
            {unread > HIGHEST_BADGE ? `${formatCount(HIGHEST_BADGE)}+` : formatCount(unread)}
          </Text>
        </View>
      )}
    </View>
  );
}

function Balance({ balance }: { balance: string | undefined }) {
  const { navigate } = useNavigation();
  const openStatement = () => navigate('Statement');
  return (
    <>
      <Touchable onPress={openStatement}>
        <Text color="onHeaderMuted">{t('dashboard.balance')}</Text>
        {balance === undefined ? (
          <Text aria-hidden variant="display" color="onHeaderMuted">
            –
          </Text>
        ) : (
          <Amount value={balance} variant="display" color="onHeader" maskable />
        )}
      </Touchable>
      <Stack wrap row gap="md" align="stretch">
        <Button
          grow
          compact
          writes
          variant="onHeader"
          icon={Plus}
          label={t('topups.title')}
          onPress={() => navigate('TopUp')}
        />
        <Button
          grow
          compact
          variant="onHeaderTinted"
          icon={ReceiptText}
          label={t('account.statement')}
          onPress={openStatement}
        />
      </Stack>
    </>
  );
}

function Overview(dashboard: Dashboard) {
  const { navigate } = useNavigation();
  const { failingPlatforms, firstSteps, transactions, announcements } = dashboard;
  const seeAll = (screen: 'Statement' | 'Announcements') => ({
    label: t('common.seeAll'),
    onPress: () => navigate(screen),
  });
  return (
    <>
      {failingPlatforms?.map((platform) => (
        <Notice
          key={platform}
          tone="negative"
          text={t('dashboard.failing', { platform: PLATFORM_NAMES[platform] })}
          action={{ label: t('dashboard.checkKeys'), onPress: () => navigate('Integration', { platform }) }}
        />
      ))}
      {firstSteps && !firstSteps.hasListing && <FirstSteps {...firstSteps} />}
      <Figures {...dashboard} />
      <Section title={t('dashboard.transactions')} action={transactions[0] && seeAll('Statement')}>
        {transactions.length === 0 && <Row title={t('statement.empty')} subtitle={t('topups.emptyHint')} />}
        {transactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} maskable />
        ))}
      </Section>
      {announcements.length > 0 && (
        <Section title={t('account.announcements')} action={seeAll('Announcements')}>
          {announcements.map((announcement) => (
            <AnnouncementRow key={announcement.id} {...announcement} />
          ))}
        </Section>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 1,
    start: 23,
    minWidth: 20,
    paddingHorizontal: 3,
    borderWidth: 2,
    borderColor: colors.header,
    borderRadius: radius.pill,
    backgroundColor: colors.onHeader,
    pointerEvents: 'none',
  },
  count: { fontSize: 11, lineHeight: 16 },
}));
