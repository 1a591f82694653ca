import { Button, Group } from '@mantine/core';
import { Link } from 'react-router';
import { FilterChips, Page, SearchBox, SearchSelect, Sheet, useAddressValue, useFilter } from '../../ui/index.ts';
import { ProductTable } from './ProductTable.tsx';
import { useCategories } from './use-categories.ts';
import { t } from './words.ts';

export default function ProductsPage() {
  const [q] = useAddressValue('q');
  const [categoryId, setCategoryId] = useAddressValue('category');
  const filter = useFilter('show', ['all', 'low_stock', 'inactive'], t);
  const categories = useCategories();
  const actions = (
    <>
      <Button component={Link} to="/products/categories" variant="default">
        {t('categories')}
      </Button>
      <Button component={Link} to="/imports" variant="default">
        {t('import')}
      </Button>
      <Button component={Link} to="/products/new">
        {t('newProduct')}
      </Button>
    </>
  );
  return (
    <Page title={t('catalog')} actions={actions}>
      <Group>
        <SearchBox label={t('search')} />
        <SearchSelect
          w={280}
          clearable
          aria-label={t('category')}
          placeholder={t('allCategories')}
          data={categories.data}
          value={categoryId ?? null}
          onChange={setCategoryId}
        />
        <FilterChips {...filter} />
      </Group>
      <Sheet flush>
        <ProductTable q={q} categoryId={categoryId} show={filter.value} />
      </Sheet>
    </Page>
  );
}
