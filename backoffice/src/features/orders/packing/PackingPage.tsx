import { Alert, Button, Checkbox } from '@mantine/core';
import { useSet } from '@mantine/hooks';
import { useState } from 'react';
import { api, LIVE, usePages } from '../../../api/index.ts';
import { Confirm } from '../../../forms/index.ts';
import { common } from '../../../i18n/index.ts';
import { announce, type Column, DialogButton, Page, PagedTable, Sheet, useAction } from '../../../ui/index.ts';
import { type OrderRow, PACKING_COLUMNS, stoppedTone } from '../columns.tsx';
import { t } from '../words.ts';
import { PAPERS, PrintButton } from './buttons.tsx';
import { ScanBox } from './ScanBox.tsx';

/** As many as one request takes. */
const MOST_SELECTED = 200;

const idsOf = (orders: OrderRow[]) => orders.map(({ id }) => id);

export default function PackingPage() {
  const queue = usePages('GET /admin/orders', { query: { show: 'to_pack' } }, LIVE);
  const ticked = useSet<string>();
  const [refusals, setRefusals] = useState<string[]>([]);
  // Worked out from the queue, so an order that was stopped meanwhile drops out of the selection.
  const packable = queue.data?.rows.filter((order) => !order.cancelling) ?? [];
  const selected = packable.filter(({ id }) => ticked.has(id)).slice(0, MOST_SELECTED);
  const fresh = selected.filter(({ status }) => status === 'new');
  const untracked = selected.filter(({ trackingNo }) => !trackingNo).length;

  async function moveAll(orders: OrderRow[], status: 'preparing' | 'shipped') {
    const { moved, refused } = await api('POST /admin/orders/moves', { body: { ids: idsOf(orders), status } });
    setRefusals(refused.map(({ message }) => message));
    return moved;
  }
  const report = (count: number) => announce(t('moved', { count }));
  const prepare = useAction(() => moveAll(fresh, 'preparing'), report);
  async function shipSelected() {
    if (fresh.length > 0) await moveAll(fresh, 'preparing');
    report(await moveAll(selected, 'shipped'));
  }

  function toggleAll() {
    if (selected.length > 0) ticked.clear();
    else for (const id of idsOf(packable)) ticked.add(id);
  }
  const tickColumn: Column<OrderRow> = {
    width: 20,
    header: (
      <Checkbox
        aria-label={t('selectAll')}
        checked={selected.length > 0}
        indeterminate={selected.length > 0 && selected.length < packable.length}
        onChange={toggleAll}
      />
    ),
    cell: (order) => (
      <Checkbox
        aria-label={t('select', { number: order.number })}
        disabled={order.cancelling}
        checked={selected.includes(order)}
        onChange={() => ticked.delete(order.id) || ticked.add(order.id)}
      />
    ),
  };
  const actions = (
    <>
      {PAPERS.map((paper) => (
        <PrintButton key={paper} paper={paper} ids={idsOf(selected)} />
      ))}
      <Button
        size="xs"
        variant="default"
        disabled={fresh.length === 0}
        loading={prepare.isPending}
        onClick={() => prepare.mutate()}
      >
        {t('toPreparing')}
      </Button>
      <DialogButton size="xs" disabled={selected.length === 0} label={t('toShipped')}>
        <Confirm send={shipSelected} submitLabel={t('toShipped')}>
          {t('shipMany', { count: selected.length })} {untracked > 0 && t('untracked', { count: untracked })}
        </Confirm>
      </DialogButton>
    </>
  );
  return (
    <Page title={t('packing')}>
      <ScanBox />
      {refusals.length > 0 && (
        <Alert
          color="negative"
          title={t('notMoved')}
          withCloseButton
          closeButtonLabel={common('close')}
          onClose={() => setRefusals([])}
        >
          {refusals.map((message) => (
            <div key={message}>{message}</div>
          ))}
        </Alert>
      )}
      <Sheet
        title={selected.length > 0 ? t('selected', { count: selected.length }) : t('queue')}
        actions={actions}
        flush
      >
        <PagedTable
          query={queue}
          columns={[tickColumn, ...PACKING_COLUMNS]}
          toneOf={(order) => (selected.includes(order) ? 'accent' : stoppedTone(order))}
          empty={t('nothingToPack')}
        />
      </Sheet>
    </Page>
  );
}
