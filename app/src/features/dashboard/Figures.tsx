import { useNavigation } from '@react-navigation/native';
import { toMinor } from '@reseller/core';
import type { ReactNode } from 'react';
import { formatCount, t } from '../../i18n/index.ts';
import { Amount, Button, makeStyles, radius, Stack, StatusPill, space, Text, Touchable } from '../../ui/index.ts';
import type { Dashboard } from './queries.ts';

export function Figures({ awaitingTotal, awaitingCount, topUpNeeded, monthProfit }: Dashboard) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  return (
    <Stack gap="md">
      <Stack row wrap gap="md" align="stretch">
        <Card
          label={t('orders.statuses.awaiting_balance')}
          onPress={() => navigate('Tabs', { screen: 'Orders', params: { status: 'awaiting_balance' } })}
        >
          <Amount value={awaitingTotal} variant="heading" maskable />
          {awaitingCount > 0 && <StatusPill tone="warning" label={formatCount(awaitingCount)} />}
        </Card>
        {monthProfit !== undefined && (
          <Card label={t('dashboard.monthProfit')} onPress={() => navigate('Reports')}>
            <Amount value={monthProfit} kind="profit" variant="heading" maskable />
          </Card>
        )}
      </Stack>
      {toMinor(topUpNeeded) > 0n && (
        <Stack row wrap gap="md" style={styles.shortfall}>
          <Stack style={styles.words}>
            <Text variant="caption" strong color="warning">
              {t('dashboard.needed', { count: awaitingCount })}
            </Text>
            <Amount value={topUpNeeded} variant="heading" maskable />
          </Stack>
          <Button
            compact
            writes
            label={t('dashboard.topUpNow')}
            onPress={() => navigate('TopUp', { amount: topUpNeeded })}
          />
        </Stack>
      )}
    </Stack>
  );
}

function Card({ label, onPress, children }: { label: string; onPress: () => void; children: ReactNode }) {
  return (
    <Touchable onPress={onPress} style={useStyles().card}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Stack row wrap gap="sm">
        {children}
      </Stack>
    </Touchable>
  );
}

const sheet = { padding: space.lg, borderRadius: radius.sheet } as const;

const useStyles = makeStyles((colors) => ({
  card: { ...sheet, flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: space.xs, backgroundColor: colors.surface },
  shortfall: { ...sheet, backgroundColor: colors.warningTint },
  words: { flexGrow: 1, flexBasis: 140, gap: space.xs },
}));
