import type { ItemOf } from '@reseller/core/api';
import { formatAmount, formatCount, t } from '../../i18n/index.ts';
import { Amount, CheckRow, ProductImage, Row, Spread, StatusPill, Text } from '../../ui/index.ts';

interface ProductRowProps {
  product: ItemOf<'GET /products'>;
  /** Undefined unless products are being selected. */
  selected: boolean | undefined;
  onOpen: () => void;
  onToggle?: () => void;
}

export function ProductRow({ product, selected, onOpen, onToggle }: ProductRowProps) {
  const row = {
    title: product.name,
    titleLines: 2,
    leading: <ProductImage url={product.thumbnailUrl} size={64} />,
    subtitle: (
      <>
        <Spread>
          <Amount strong value={product.resellerPrice} />
          {product.stock > 0 ? (
            <Text variant="caption" color="muted">
              {t('catalog.stockIs', { stock: formatCount(product.stock) })}
            </Text>
          ) : (
            <StatusPill tone="warning" label={t('catalog.outOfStock')} />
          )}
        </Spread>
        {product.salePrice !== undefined && (
          <Text variant="caption" strong color="accent">
            {t('catalog.salePriceIs', { price: formatAmount(product.salePrice) })}
          </Text>
        )}
      </>
    ),
  };
  if (onToggle && selected !== undefined) return <CheckRow {...row} value={selected} onChange={onToggle} />;
  return <Row {...row} chevron={false} onPress={onOpen} onLongPress={onToggle} />;
}
