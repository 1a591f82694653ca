import { FilterChips, Page, Sheet, useFilter } from '../../ui/index.ts';
import { ConnectionTable } from './ConnectionTable.tsx';
import { t } from './words.ts';

export default function ConnectionsPage() {
  const filter = useFilter('show', ['all', 'failed'], t);
  return (
    <Page title={t('connections')}>
      <FilterChips {...filter} />
      <Sheet flush>
        <ConnectionTable failing={filter.value === 'failed' || undefined} />
      </Sheet>
    </Page>
  );
}
