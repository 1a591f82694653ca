import { useNavigation } from '@react-navigation/native';
import { toDecimal } from '@reseller/core';
import { useDiscardGuard } from '../../forms/index.ts';
import { t } from '../../i18n/index.ts';
import { Button, ErrorNotice, Stack, toast } from '../../ui/index.ts';
import {
  askForPrice,
  currentPrices,
  priceProblem,
  type Selling,
  toStorePrices,
  typedFor,
  validPrice,
} from './price-draft.ts';
import { isInStore, useMyStore } from './queries.ts';

export function OrderButton({ secondary, ...selling }: Selling & { secondary?: boolean }) {
  const { product, variant, draft } = selling;
  const { navigate } = useNavigation();

  function order() {
    const prices = currentPrices(selling);
    const price = validPrice(prices, variant);
    if (price === null && typedFor(prices, variant).trim() !== '') return askForPrice(draft);
    const salePrice = price === null ? undefined : toDecimal(price);
    navigate('NewOrder', { productId: product.id, variantId: variant.id, salePrice });
  }

  return (
    <Button
      writes
      variant={secondary ? 'tinted' : 'filled'}
      label={t('catalog.order')}
      disabled={variant.stock === 0}
      onPress={order}
    />
  );
}

export function ResellerFooter({ onVariant, ...selling }: Selling & { onVariant: (id: string) => void }) {
  const { product, draft } = selling;
  const myStore = useMyStore(product);
  const edited = draft.edited.use();
  const inStore = isInStore(product);
  // Outside My Store the field is a calculator, and leaving it loses nothing.
  useDiscardGuard(edited && inStore && !myStore.saving);

  async function save() {
    const prices = currentPrices(selling);
    const unpriced = [selling.variant, ...product.variants].find((variant) => priceProblem(prices, variant));
    if (unpriced) {
      onVariant(unpriced.id);
      return askForPrice(draft);
    }
    try {
      await myStore.save(toStorePrices(prices, product));
    } catch {
      // `saveError` says why, and what was typed stays.
      return;
    }
    if (draft.typed.get() === prices) draft.set(null);
    toast(t(inStore ? 'common.saved' : 'catalog.added'));
  }

  if (inStore && !edited) return <OrderButton {...selling} />;
  return (
    <>
      <ErrorNotice error={myStore.saveError} />
      <Stack row wrap gap="sm">
        <OrderButton secondary {...selling} />
        <Button
          grow
          writes
          label={t(inStore ? 'catalog.savePrice' : 'catalog.add')}
          loading={myStore.saving}
          onPress={save}
        />
      </Stack>
    </>
  );
}
