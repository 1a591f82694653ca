import { t } from '../../i18n/index.ts';
import { AmountField, Section, Stack, SwitchRow } from '../../ui/index.ts';
import { variantName } from '../listings/variant-name.ts';
import { Profit } from './Profit.tsx';
import { priceProblem, type Selling, typedFor, useTypedPrices, validPrice } from './price-draft.ts';

/** The profit sits right under the field, so that the keyboard does not cover it. */
export function SalePriceField(selling: Selling) {
  const { product, variant, draft } = selling;
  const prices = useTypedPrices(selling);
  const { singles } = prices;
  const text = typedFor(prices, variant);
  const checked = draft.checked.use();

  function priceSingly(on: boolean) {
    const each = Object.fromEntries(product.variants.map(({ id }) => [id, text]));
    draft.set({ shared: text, singles: on ? each : null });
  }

  return (
    <Section>
      <Stack padding="lg" gap="md">
        <AmountField
          large
          ref={draft.input}
          label={singles ? t('catalog.salePriceOf', { variant: variantName(variant) }) : t('catalog.salePrice')}
          value={text}
          error={checked ? priceProblem(prices, variant) : undefined}
          onBlur={() => text !== '' && draft.checked.set(true)}
          onChange={(typed) =>
            draft.set(
              singles ? { ...prices, singles: { ...singles, [variant.id]: typed } } : { shared: typed, singles },
            )
          }
        />
        <Profit {...selling} price={validPrice(prices, variant)} />
      </Stack>
      {product.variants.length > 1 && (
        <SwitchRow title={t('catalog.priceSingly')} value={singles !== null} onChange={priceSingly} />
      )}
    </Section>
  );
}
