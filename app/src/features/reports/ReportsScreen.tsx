import { useNavigation } from '@react-navigation/native';
import { LIMITS, PLATFORM_NAMES } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useApiQuery } from '../../api/index.ts';
import { formatAmount, t } from '../../i18n/index.ts';
import {
  Amount,
  EmptyState,
  IconBadge,
  PlatformMark,
  QueryView,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '../../ui/index.ts';
import { PeriodPicker, usePeriod } from '../statement/index.ts';
import { ProfitChart } from './ProfitChart.tsx';
import { ProfitSum } from './ProfitSum.tsx';

export function ReportsScreen() {
  const { period, picker } = usePeriod(LIMITS.reportDays);
  const query = period ?? picker.custom;
  const report = useApiQuery('GET /reports', { topic: 'order', query, enabled: period !== undefined });
  return (
    <Screen title={t('account.reports')} onRefresh={period && report.refetch}>
      <PeriodPicker {...picker} />
      {period && <QueryView query={report}>{(data) => <Report key={period.from + period.to} {...data} />}</QueryView>}
    </Screen>
  );
}

function Report({ totals, days, platforms, products }: ReplyOf<'GET /reports'>) {
  const { navigate } = useNavigation();
  if (products.length === 0) {
    return <EmptyState icon={ChartColumn} title={t('reports.empty')} text={t('statement.period.tryAnother')} />;
  }
  return (
    <>
      <Stack accessible>
        <Text color="muted">{t('reports.net')}</Text>
        <Amount value={totals.net} kind="profit" variant="display" />
      </Stack>
      <Section padded title={t('reports.daily')}>
        <ProfitChart days={days} />
      </Section>
      <Section padded title={t('orders.total')} note={t('reports.note')}>
        <ProfitSum totals={totals} />
      </Section>
      <Section title={t('reports.byMarketplace')}>
        {platforms.map(({ platform, revenue, net }) => (
          <Row
            key={platform ?? 'app'}
            leading={platform ? <PlatformMark platform={platform} /> : <IconBadge icon={Smartphone} />}
            title={platform ? PLATFORM_NAMES[platform] : t('orders.app')}
            subtitle={t('reports.revenueOf', { amount: formatAmount(revenue) })}
            trailing={<Amount value={net} kind="profit" strong />}
          />
        ))}
      </Section>
      <Section title={t('reports.byProduct')}>
        {products.map(({ productId, name, units, revenue, net }) => (
          <Row
            key={productId}
            title={name}
            titleLines={2}
            subtitle={`${t('orders.units', { count: units })} · ${t('reports.revenueOf', { amount: formatAmount(revenue) })}`}
            trailing={<Amount value={net} kind="profit" strong />}
            chevron={false}
            onPress={() => navigate('Product', { id: productId })}
          />
        ))}
      </Section>
    </>
  );
}
