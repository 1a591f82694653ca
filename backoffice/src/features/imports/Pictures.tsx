import { Anchor, ScrollArea, Text } from '@mantine/core';
import { Link } from 'react-router';
import { common, formatCount } from '../../i18n/index.ts';
import { type Column, DataTable, Pill, Sheet } from '../../ui/index.ts';
import type { Preview } from './status.tsx';
import { t } from './words.ts';

type Pictures = Preview['pictures'];

const COLUMNS: Column<Pictures['failures'][number]>[] = [
  {
    header: common('product'),
    cell: ({ productId, name }) => (
      <Anchor component={Link} to={`/products/${productId}`}>
        {name}
      </Anchor>
    ),
  },
  { header: t('url'), cell: ({ url }) => <Text style={{ overflowWrap: 'anywhere' }}>{url}</Text> },
  { header: common('reason'), cell: ({ detail }) => <span lang="en">{detail}</span> },
  {
    header: common('status'),
    kind: 'short',
    cell: ({ willRetry }) => (
      <Pill tone={willRetry ? 'warning' : 'negative'}>{t(willRetry ? 'willRetry' : 'gaveUp')}</Pill>
    ),
  },
];

export function Pictures({ waiting, failed, failures }: Pictures) {
  const toCome = waiting > 0 && t('picturesWaiting', { products: formatCount(waiting) });
  if (failed === 0) return toCome && <Text c="dimmed">{toCome}</Text>;
  return (
    <Sheet title={t('picturesFailed', { products: formatCount(failed) })} hint={t('picturesFailedHint')} flush>
      <ScrollArea.Autosize mah={360} type="auto">
        <DataTable rows={failures} columns={COLUMNS} />
      </ScrollArea.Autosize>
    </Sheet>
  );
}
