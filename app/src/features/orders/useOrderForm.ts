import { DECIMAL_PATTERN, highestSalePrice, LIMITS, toDecimal, toMinor } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { useState } from 'react';
import { useApiMutation } from '../../api/index.ts';
import { rules, type, useForm } from '../../forms/index.ts';
import { amountToType } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';

export type Product = ReplyOf<'GET /products/{id}'>;
export type Variant = Product['variants'][number];

// Stock is the server's to check: after a lost reply, this very order may be what took the last unit.
const quantity = rules.wholeNumber({ min: 1, max: LIMITS.orderQty });

/** Turkish addresses usually end in `Kadıköy/İstanbul`. */
const DISTRICT_AND_CITY = /(?:^|[\s,])([^\s\d/,.:]{3,}) ?\/ ?([^\s\d/,.:]{3,})[\s.]*$/;

const onOneLine = (text: string) => text.replace(/\s+/g, ' ');

export function useOrderForm(product: Product, first: Variant, { navigation, route }: ScreenProps<'NewOrder'>) {
  const place = useApiMutation('POST /orders', { refreshes: ['order', 'wallet', 'catalog'], retries: 1 });
  const [variantId, setVariantId] = useState(first.id);
  const variant = product.variants.find(({ id }) => id === variantId) ?? first;
  const unitCost = toMinor(variant.resellerPrice);
  const totalFor = (qty: number) => unitCost * BigInt(qty) + toMinor(product.shippingCost);
  const { salePrice: givenPrice = '' } = route.params;

  const form = useForm({
    schema: type({
      qty: quantity,
      salePrice: rules.optionalAmount({ min: 1n, max: highestSalePrice(unitCost) }),
      name: rules.text(100),
      phone: rules.phone(),
      address: rules.text(500),
      district: rules.text(100),
      city: rules.text(100),
    }),
    initial: {
      qty: '1',
      salePrice: variant.salePrice !== undefined && DECIMAL_PATTERN.test(givenPrice) ? amountToType(givenPrice) : '',
      name: '',
      phone: '',
      address: '',
      district: '',
      city: '',
    },
    async onSubmit({ qty, salePrice, ...recipient }) {
      const { id } = await place.mutateAsync({
        body: {
          lines: [{ variantId: variant.id, qty, salePrice: salePrice ?? undefined }],
          recipient: { ...recipient, address: onOneLine(recipient.address) },
          expectedAmount: toDecimal(totalFor(qty)),
        },
      });
      navigation.replace('Order', { id });
    },
  });

  function completeFromAddress() {
    const [, district, city] = DISTRICT_AND_CITY.exec(form.values.address) ?? [];
    if (!district || !city || form.values.district || form.values.city) return;
    form.set('district', district);
    form.set('city', city);
  }

  const qty = quantity(form.values.qty);
  const sum = typeof qty === 'number' ? { goods: unitCost * BigInt(qty), total: totalFor(qty) } : undefined;
  return { form, variant, setVariantId, sum, completeFromAddress };
}
