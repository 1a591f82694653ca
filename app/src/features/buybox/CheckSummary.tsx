import { formatAmount, t } from '../../i18n/index.ts';
import { Figures, Spread, Stack, StatusPill, Text } from '../../ui/index.ts';
import type { Check } from './queries.ts';

/** What a check found and decided. `when` is its time, in words. */
export function CheckSummary({ check, when }: { check: Check; when: string }) {
  const { hasBuybox, decision, ourPrice, bestPrice, newPrice, floor } = check;
  return (
    <Stack gap="sm">
      <Spread>
        {hasBuybox === null ? (
          <StatusPill label={t('buybox.unknown')} />
        ) : (
          <StatusPill tone={hasBuybox ? 'positive' : 'warning'} label={t(hasBuybox ? 'buybox.held' : 'buybox.lost')} />
        )}
        <Text variant="caption" color="muted">
          {when}
        </Text>
      </Spread>
      <Figures
        figures={[
          { label: t('buybox.ourPrice'), value: ourPrice },
          { label: t('buybox.bestPrice'), value: bestPrice },
          { label: t('buybox.floor'), value: floor },
        ]}
      />
      <Text variant="caption">{t(`buybox.decisions.${decision}`, { price: formatAmount(newPrice ?? ourPrice) })}</Text>
    </Stack>
  );
}
