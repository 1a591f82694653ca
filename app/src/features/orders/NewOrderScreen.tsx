import { toMinor } from '@reseller/core';
import { useApiQuery } from '../../api/index.ts';
import { useDiscardGuard } from '../../forms/index.ts';
import { amountToType, formatAmount, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import {
  AmountField,
  AmountRow,
  Button,
  Chips,
  Columns,
  EmptyState,
  ErrorNotice,
  ProductImage,
  QueryView,
  Screen,
  Section,
  Stack,
  Text,
  TextField,
} from '../../ui/index.ts';
import { useDashboard } from '../dashboard/index.ts';
import { variantName } from './order.ts';
import { QuantityField } from './QuantityField.tsx';
import { type Product, useOrderForm, type Variant } from './useOrderForm.ts';

export function NewOrderScreen(screen: ScreenProps<'NewOrder'>) {
  const { productId, variantId } = screen.route.params;
  const product = useApiQuery('GET /products/{id}', { topic: 'catalog', params: { id: productId }, keepOffline: true });
  const variants = product.data?.variants ?? [];
  const first = variants.find(({ id }) => id === variantId) ?? variants.find(({ stock }) => stock > 0) ?? variants[0];
  if (product.data && first) return <OrderForm product={product.data} first={first} screen={screen} />;
  return (
    <Screen title={t('orders.new')}>
      <QueryView query={product}>{() => <EmptyState title={t('errors.not_found')} />}</QueryView>
    </Screen>
  );
}

function OrderForm({ product, first, screen }: { product: Product; first: Variant; screen: ScreenProps<'NewOrder'> }) {
  const { form, variant, setVariantId, sum, completeFromAddress } = useOrderForm(product, first, screen);
  const balance = useDashboard().data?.balance;
  useDiscardGuard(form.dirty);
  const willWait = sum && balance !== undefined && sum.total > toMinor(balance) && !form.submitting;
  const footer = (
    <>
      <ErrorNotice error={form.error} />
      {willWait && (
        <Text variant="caption" strong color="warning" align="center" role="status">
          {t('orders.willWait')}
        </Text>
      )}
      <Button
        writes
        label={sum ? `${t('orders.place')} · ${formatAmount(sum.total)}` : t('orders.place')}
        loading={form.submitting}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={t('orders.new')} footer={footer}>
      <Section padded>
        <Stack row gap="md" align="flex-start">
          <ProductImage url={product.thumbnailUrl} />
          <Stack grow>
            <Text strong>{product.name}</Text>
            <Text variant="caption" color={variant.stock > 0 ? 'muted' : 'negative'}>
              {formatAmount(variant.resellerPrice)} · {t('orders.inStock', { count: variant.stock })}
            </Text>
          </Stack>
        </Stack>
        {product.variants.length > 1 && (
          <Chips
            wrap
            label={t('orders.variant')}
            options={product.variants.map((option) => ({ value: option.id, label: variantName(option) }))}
            value={variant.id}
            onChange={setVariantId}
          />
        )}
        <QuantityField {...form.field('qty')} label={t('orders.quantity')} min={1} max={variant.stock} />
        {variant.salePrice !== undefined && (
          <AmountField
            {...form.field('salePrice')}
            label={t('orders.salePrice')}
            hint={t('orders.salePriceHint')}
            placeholder={variant.salePrice ? amountToType(variant.salePrice) : undefined}
          />
        )}
      </Section>
      <RecipientFields form={form} onAddressLeft={completeFromAddress} />
      {sum && (
        <Section padded>
          <Stack gap="sm">
            <AmountRow label={t('orders.goods')} value={sum.goods} />
            <AmountRow label={t('reports.shipping')} value={product.shippingCost} />
            <AmountRow label={t('orders.total')} value={sum.total} strong />
            {balance !== undefined && <AmountRow label={t('dashboard.balance')} value={balance} maskable />}
          </Stack>
        </Section>
      )}
    </Screen>
  );
}

interface RecipientFieldsProps {
  form: ReturnType<typeof useOrderForm>['form'];
  onAddressLeft: () => void;
}

function RecipientFields({ form, onAddressLeft }: RecipientFieldsProps) {
  const address = form.field('address');
  return (
    <Section padded title={t('orders.recipient')}>
      <TextField {...form.field('name')} label={t('orders.fields.name')} autoComplete="name" autoCapitalize="words" />
      <TextField {...form.field('phone')} label={t('orders.fields.phone')} autoComplete="tel" inputMode="tel" />
      <TextField
        {...address}
        multiline
        label={t('orders.fields.address')}
        autoComplete="street-address"
        onBlur={() => {
          address.onBlur();
          onAddressLeft();
        }}
      />
      <Columns>
        <TextField {...form.field('district')} label={t('orders.fields.district')} autoCapitalize="words" />
        <TextField {...form.field('city')} label={t('orders.fields.city')} autoCapitalize="words" />
      </Columns>
    </Section>
  );
}
