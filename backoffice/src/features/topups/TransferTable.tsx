import { LIVE, usePages } from '../../api/index.ts';
import { common, formatAmount } from '../../i18n/index.ts';
import { type Column, DialogButton, IN_ROW, memberColumn, momentColumn, PagedTable, TwoLines } from '../../ui/index.ts';
import { type Transfer, TransferReview } from './TransferReview.tsx';
import { t } from './words.ts';

const COLUMNS: Column<Transfer>[] = [
  memberColumn,
  { header: t('sender'), cell: (transfer) => <TwoLines below={transfer.reason}>{transfer.senderName}</TwoLines> },
  { header: t('reference'), cell: (transfer) => transfer.reference },
  momentColumn((transfer) => transfer.createdAt),
  { header: common('amount'), kind: 'figure', cell: (transfer) => formatAmount(transfer.credited ?? transfer.amount) },
  {
    cell: (transfer) => (
      <DialogButton
        {...IN_ROW}
        label={t(transfer.status === 'pending' ? 'review' : 'receipt')}
        title={t('transferOf', { username: transfer.username })}
        width={960}
      >
        <TransferReview transfer={transfer} />
      </DialogButton>
    ),
  },
];

export function TransferTable({ status, limit }: { status: Transfer['status']; limit?: number }) {
  const transfers = usePages('GET /admin/top-ups', { query: { status } }, LIVE);
  return <PagedTable query={transfers} columns={COLUMNS} limit={limit} empty={t('none')} />;
}
