import { type Minor, PLATFORM_NAMES, toMinor } from '@reseller/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { formatAmount, formatPercent, t } from '../../i18n/index.ts';
import {
  Amount,
  AmountRow,
  Icon,
  PlatformMark,
  QueryView,
  Row,
  Section,
  Spread,
  Stack,
  StatusPill,
  space,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { variantName } from '../listings/variant-name.ts';
import { type Selling, type TypedPrices, useTypedPrices, validPrice } from './price-draft.ts';
import { type Terms, useTerms } from './queries.ts';
import { headlineProfit, type PlatformTerms, platformSale } from './selling-terms.ts';

/** The headline figure, and what was taken off the price to reach it. */
export function Profit({ product, variant, price }: Selling & { price: Minor | null }) {
  return (
    <QueryView query={useTerms(product.id)}>
      {(terms) => {
        if (price === null) return <Text color="muted">{t('catalog.profitHint')}</Text>;
        const lines = headlineProfit(price, product, variant, terms);
        return (
          <Stack gap="xs">
            <Spread aria-live="polite">
              <Text variant="heading">{t('catalog.profit')}</Text>
              <Amount testID="profit" variant="title" kind="profit" value={lines.profit} />
            </Spread>
            <Deduction label={t('catalog.resellerPrice')} value={toMinor(variant.resellerPrice)} />
            <Deduction label={commissionLabel(terms)} value={lines.commission} />
            <Deduction label={t('catalog.shipping')} value={lines.cargo} />
          </Stack>
        );
      }}
    </QueryView>
  );
}

/** The profit on each variant, where they differ, and on each connected platform. */
export function ProfitDetails(selling: Selling) {
  const { product, variant } = selling;
  const terms = useTerms(product.id).data;
  const prices = useTypedPrices(selling);
  if (!terms) return null;
  const price = validPrice(prices, variant);
  const costsDiffer = product.variants.some((other) => other.resellerPrice !== variant.resellerPrice);
  return (
    <>
      {(prices.singles || (costsDiffer && price !== null)) && (
        <VariantProfits {...selling} terms={terms} prices={prices} />
      )}
      {price !== null && terms.platforms.length > 0 && (
        <Section title={t('catalog.youKeep')} note={t('catalog.youKeepNote')}>
          {terms.platforms.map((platform, index) => (
            <YouKeep
              key={platform.platform}
              terms={platform}
              sale={platformSale(price, product, variant, platform)}
              startsOpen={index === 0}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function VariantProfits({ product, terms, prices }: Selling & { terms: Terms; prices: TypedPrices }) {
  return (
    <Section title={t('catalog.variantProfits')}>
      {product.variants.map((variant) => {
        const price = validPrice(prices, variant);
        if (price === null) return <Row key={variant.id} title={variantName(variant)} trailing="–" />;
        return (
          <Row
            key={variant.id}
            title={variantName(variant)}
            subtitle={t('catalog.salePriceIs', { price: formatAmount(price) })}
            trailing={<Amount strong kind="profit" value={headlineProfit(price, product, variant, terms).profit} />}
          />
        );
      })}
    </Section>
  );
}

interface YouKeepProps {
  terms: PlatformTerms;
  sale: ReturnType<typeof platformSale>;
  startsOpen: boolean;
}

function YouKeep({ terms, sale, startsOpen }: YouKeepProps) {
  const [open, setOpen] = useState(startsOpen);
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row
          leading={<PlatformMark platform={terms.platform} />}
          title={PLATFORM_NAMES[terms.platform]}
          subtitle={
            <>
              <Text variant="caption" color="muted">
                {t('pricing.listedAt', { price: formatAmount(sale.price) })}
              </Text>
              {sale.atFloor && <StatusPill tone="info" label={t('listings.pricedBy.floor')} />}
            </>
          }
          trailing={<Amount strong kind="profit" value={sale.kept} />}
          accessory={<Icon icon={open ? ChevronUp : ChevronDown} color="muted" size={18} />}
        />
      </Touchable>
      {open && (
        <Stack gap="xs" padding="lg" style={{ marginTop: -space.md }}>
          <Deduction label={t('catalog.resellerPrice')} value={sale.cost} />
          <Deduction label={commissionLabel(terms)} value={sale.commission} />
          <Deduction label={t('catalog.cargo')} value={sale.cargo} />
          <Deduction label={t('catalog.parcelFee')} value={sale.parcelFee} />
          <AmountRow label={t('catalog.beforeTax')} variant="caption" strong kind="profit" value={sale.profit} />
          <Deduction label={t('catalog.withholding')} value={sale.withholding} />
          <Deduction label={t('catalog.vat')} value={sale.vat} />
        </Stack>
      )}
    </>
  );
}

const commissionLabel = ({ commissionPct }: { commissionPct: string }) =>
  t('catalog.commissionAt', { rate: formatPercent(commissionPct) });

function Deduction({ label, value }: { label: string; value: Minor }) {
  return <AmountRow label={label} variant="caption" kind="movement" value={-value} />;
}
