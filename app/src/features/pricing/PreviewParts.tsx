import { formatCount, t } from '../../i18n/index.ts';
import { Amount, Notice, Row, Stack, StatusPill, Text } from '../../ui/index.ts';

export function LosingNotice({ total }: { total: number }) {
  return total > 0 ? <Notice tone="negative" text={t('pricing.losing', { total: formatCount(total) })} /> : null;
}

interface SampleRowProps {
  name: string;
  /** What the new price was worked out from, in words. */
  basis: string;
  price: string;
  profit: string;
  atFloor?: boolean;
}

/** One product at the price that it would get. */
export function SampleRow({ name, basis, price, profit, atFloor }: SampleRowProps) {
  return (
    <Row
      title={name}
      titleLines={1}
      subtitle={
        <>
          <Text variant="caption" color="muted">
            {basis}
          </Text>
          {atFloor && <StatusPill tone="info" label={t('listings.pricedBy.floor')} />}
        </>
      }
      trailing={
        <>
          <Amount strong value={price} />
          <Stack row wrap gap="xs" justify="flex-end">
            <Text variant="caption" color="muted">
              {t('catalog.profit')}
            </Text>
            <Amount variant="caption" kind="profit" value={profit} />
          </Stack>
        </>
      }
    />
  );
}
