import type { ItemOf, QueryOf } from '@reseller/core/api';
import { usePages } from '../../api/index.ts';
import { common, formatAmount, formatCount } from '../../i18n/index.ts';
import { type Column, PagedTable, Pictured, Pill, TextLink } from '../../ui/index.ts';
import { t } from './words.ts';

export function SaleState({ active = true, stock }: { active?: boolean; stock: number }) {
  if (!active) return <Pill tone="muted">{t('inactive')}</Pill>;
  return stock > 0 ? <Pill tone="positive">{t('active')}</Pill> : <Pill tone="warning">{t('soldOut')}</Pill>;
}

const COLUMNS: Column<ItemOf<'GET /admin/products'>>[] = [
  {
    header: common('product'),
    cell: ({ id, name, thumbnailUrl, variantCount: count }) => (
      <Pictured url={thumbnailUrl} below={count > 1 && t('variantCount', { count })}>
        <TextLink to={`/products/${id}`}>{name}</TextLink>
      </Pictured>
    ),
  },
  { header: common('sku'), cell: (product) => product.sku },
  { header: common('status'), cell: (product) => <SaleState {...product} /> },
  { header: t('resellerPrice'), kind: 'figure', cell: (product) => formatAmount(product.resellerPrice) },
  { header: t('stock'), kind: 'figure', cell: (product) => formatCount(product.stock) },
];

export function ProductTable({ limit, ...query }: QueryOf<'GET /admin/products'> & { limit?: number }) {
  const products = usePages('GET /admin/products', { query });
  const isFiltered = query.q || query.categoryId || query.show !== 'all';
  return (
    <PagedTable query={products} columns={COLUMNS} limit={limit} empty={isFiltered ? common('noMatch') : t('none')} />
  );
}
