import { Button, Group } from '@mantine/core';
import { ORDER_STATUSES } from '@reseller/core';
import { Link } from 'react-router';
import { FilterChips, Page, SearchBox, Sheet, useAddressValue, useFilter } from '../../ui/index.ts';
import { OrderTable } from './OrderTable.tsx';
import { t } from './words.ts';

export default function OrdersPage() {
  const [q] = useAddressValue('q');
  const filter = useFilter('show', ['all', ...ORDER_STATUSES, 'flagged'], t);
  const { value } = filter;
  return (
    <Page
      title={t('orders')}
      actions={
        <Button component={Link} to="/orders/unreadable" variant="default">
          {t('unreadable')}
        </Button>
      }
    >
      <Group>
        <SearchBox label={t('search')} />
        <FilterChips {...filter} />
      </Group>
      <Sheet flush>
        <OrderTable q={q} {...(value === 'flagged' ? { show: value } : value !== 'all' && { status: value })} />
      </Sheet>
    </Page>
  );
}
