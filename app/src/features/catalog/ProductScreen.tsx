import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { useIsReseller } from '../../api/index.ts';
import { t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import {
  Chips,
  Figures,
  IconButton,
  QueryView,
  Row,
  Screen,
  Section,
  Stack,
  StatusPill,
  Text,
} from '../../ui/index.ts';
import { ProductListings } from '../listings/ProductListings.tsx';
import { variantName } from '../listings/variant-name.ts';
import { PhotoCarousel } from './PhotoCarousel.tsx';
import { OrderButton, ResellerFooter } from './ProductFooter.tsx';
import { ProfitDetails } from './Profit.tsx';
import { createPriceDraft } from './price-draft.ts';
import { isInStore, type Product, useProduct, useToggleFavorite, type Variant } from './queries.ts';
import { SalePriceField } from './SalePriceField.tsx';
import { SellingActions } from './SellingActions.tsx';

/** A link can change the route's product, and must not carry a typed price over to it. */
export const ProductScreen = ({ route }: ScreenProps<'Product'>) => (
  <ProductPage key={route.params.id} id={route.params.id} />
);

function ProductPage({ id }: { id: string }) {
  const isReseller = useIsReseller();
  const query = useProduct(id);
  const [draft] = useState(createPriceDraft);
  const [variantId, setVariantId] = useState<string>();
  const product = query.data;
  const variants = product?.variants ?? [];
  const variant = variants.find((one) => one.id === variantId) ?? variants.find((one) => one.stock > 0) ?? variants[0];
  const selling = product && variant && { product, variant, draft };
  return (
    <Screen
      title={t('catalog.product')}
      onRefresh={query.refetch}
      actions={product && <FavoriteButton product={product} />}
      footer={
        selling &&
        (isReseller ? <ResellerFooter {...selling} onVariant={setVariantId} /> : <OrderButton {...selling} />)
      }
    >
      <QueryView query={query}>
        {(loaded) => (
          <>
            <Stack gap="lg">
              <PhotoCarousel images={loaded.images} />
              <Summary product={loaded} variant={variant} onVariant={setVariantId} />
              {isReseller && selling && <SalePriceField {...selling} />}
            </Stack>
            {isReseller && selling && (
              <>
                <ProfitDetails {...selling} />
                <SellingActions {...selling} />
                <ProductListings productId={id} />
              </>
            )}
            <Details product={loaded} variant={variant} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function FavoriteButton({ product }: { product: Product }) {
  const toggle = useToggleFavorite();
  return (
    <IconButton
      writes
      icon={Heart}
      selected={product.isFavorite}
      label={t(product.isFavorite ? 'catalog.unfavorite' : 'catalog.favorite')}
      onPress={() => toggle(product)}
    />
  );
}

interface PartProps {
  product: Product;
  variant: Variant | undefined;
}

function Summary({ product, variant, onVariant }: PartProps & { onVariant: (id: string) => void }) {
  const isReseller = useIsReseller();
  const { resellerPrice, stock } = variant ?? product;
  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {product.name}
        </Text>
        {(isInStore(product) || stock === 0) && (
          <Stack row wrap gap="sm">
            {isInStore(product) && <StatusPill tone="accent" label={t('catalog.inStore')} />}
            {stock === 0 && <StatusPill tone="warning" label={t('catalog.outOfStock')} />}
          </Stack>
        )}
      </Stack>
      {product.variants.length > 1 && (
        <Chips
          wrap
          label={t('catalog.variant')}
          options={product.variants.map((one) => ({ value: one.id, label: variantName(one) }))}
          value={variant?.id ?? ''}
          onChange={onVariant}
        />
      )}
      <Figures
        large
        figures={[
          { label: t(isReseller ? 'catalog.resellerPrice' : 'catalog.price'), value: resellerPrice },
          { label: t('catalog.shipping'), value: product.shippingCost },
          { label: t('catalog.stock'), value: stock },
        ]}
      />
    </Stack>
  );
}

function Details({ product, variant }: PartProps) {
  const facts = [
    [t('catalog.brand'), product.brand],
    ...Object.entries(product.attributes),
    [t('catalog.sku'), variant?.sku],
    [t('catalog.barcode'), variant?.barcode],
  ] as const;
  return (
    <Section title={t('catalog.details')}>
      {product.description !== '' && (
        <Stack padding="lg">
          <Text selectable>{product.description}</Text>
        </Stack>
      )}
      {facts.map(([name, value]) => (value ? <Row key={`${name} ${value}`} title={name} trailing={value} /> : null))}
    </Section>
  );
}
