import { type Period, toMinor } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { useMutation } from '@tanstack/react-query';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { api, usePagedQuery } from '../../api/index.ts';
import { shareFile } from '../../device/share-file';
import { locale, t } from '../../i18n/index.ts';
import { AmountRow, Button, makeStyles, PagedList, radius, Screen, space, toastError } from '../../ui/index.ts';
import { PeriodPicker, usePeriod } from './PeriodPicker.tsx';
import { TransactionRow } from './TransactionRow.tsx';

async function shareCsv({ from, to }: Period): Promise<void> {
  const csv = await api('GET /statement.csv', { query: { from, to, locale } });
  await shareFile(`statement_${from}_${to}.csv`, csv);
}

export function StatementScreen() {
  const styles = useStyles();
  const { period, picker } = usePeriod();
  const exporting = useMutation({ mutationFn: shareCsv, onError: toastError });
  const footer = (
    <Button
      writes
      icon={Share}
      label={t('statement.export')}
      disabled={!period}
      loading={exporting.isPending}
      onPress={() => period && exporting.mutate(period)}
    />
  );
  return (
    <Screen list title={t('account.statement')} footer={footer}>
      <View style={styles.picker}>
        <PeriodPicker {...picker} />
      </View>
      {period && <Entries key={period.from + period.to} period={period} />}
    </Screen>
  );
}

function Entries({ period }: { period: Period }) {
  const statement = usePagedQuery('GET /statement', { topic: 'wallet', query: period });
  return (
    <PagedList
      query={statement}
      keyOf={({ id }) => id}
      renderItem={(transaction) => <TransactionRow transaction={transaction} showBalance />}
      header={statement.data && <Summary {...statement.data} />}
      empty={{ icon: ReceiptText, title: t('statement.empty'), text: t('statement.period.tryAnother') }}
    />
  );
}

function Summary({ opening, credits, debits, closing }: ReplyOf<'GET /statement'>) {
  return (
    <View style={useStyles().summary}>
      <AmountRow label={t('statement.opening')} value={opening} />
      <AmountRow label={t('statement.credit')} value={credits} kind="movement" />
      <AmountRow label={t('statement.debit')} value={-toMinor(debits)} kind="movement" />
      <AmountRow label={t('statement.closing')} value={closing} strong />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  picker: { paddingHorizontal: space.edge, paddingVertical: space.md },
  summary: {
    gap: space.sm,
    padding: space.lg,
    marginHorizontal: space.edge,
    marginBottom: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.ground,
  },
}));
