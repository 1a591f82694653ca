import { FilterChips, Page, Sheet, useFilter } from '../../ui/index.ts';
import { ReturnTable } from './ReturnTable.tsx';
import { t } from './words.ts';

export default function ReturnsPage() {
  const filter = useFilter('status', ['requested', 'confirmed', 'rejected'], t);
  return (
    <Page title={t('returns')}>
      <FilterChips {...filter} />
      <Sheet flush>
        <ReturnTable status={filter.value} />
      </Sheet>
    </Page>
  );
}
