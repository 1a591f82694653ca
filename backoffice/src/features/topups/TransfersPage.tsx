import { FilterChips, Page, Sheet, useFilter } from '../../ui/index.ts';
import { TransferTable } from './TransferTable.tsx';
import { t } from './words.ts';

export default function TransfersPage() {
  const filter = useFilter('status', ['pending', 'approved', 'rejected'], t);
  return (
    <Page title={t('transfers')}>
      <FilterChips {...filter} />
      <Sheet flush>
        <TransferTable status={filter.value} />
      </Sheet>
    </Page>
  );
}
