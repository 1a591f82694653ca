import * as s from './shapes.ts';

const priceRule = s.object({
  adjustType: s.oneOf(['percent', 'fixed']),
  /** A percentage or an amount; negative lowers. */
  value: s.amountIn('-1000000', '1000000'),
  lossProtection: s.boolean(),
  minMarginPct: s.percentIn('0', '1000'),
  undercut: s.boolean(),
  undercutStep: s.amountIn('0', '100000'),
});

/** What a check decided, and why. */
const buyboxDecision = s.oneOf([
  'no_data',
  'holding',
  'undercut_off',
  'already_cheapest',
  'undercut',
  'floor_blocked',
  'climbed',
  'restored',
]);

const buyboxCheck = {
  ourPrice: s.amount,
  bestPrice: s.nullable(s.amount),
  hasBuybox: s.nullable(s.boolean()),
  newPrice: s.nullable(s.amount),
  floor: s.amount,
  decision: buyboxDecision,
  checkedAt: s.moment,
};

export const pricingRoutes = {
  'GET /products/{id}/terms': {
    summary: 'Read what selling a product costs, so that the app can work out profit while a price is typed',
    access: 'reseller',
    reply: s.object({
      /** For the headline figure: the first connected marketplace's rate, else the operator's default. */
      commissionPct: s.percent,
      platforms: s.list(
        s.object({
          platform: s.platform,
          commissionPct: s.percent,
          parcelFee: s.amount,
          withholdingPct: s.percent,
          cargo: s.object({ bands: s.list(s.object({ belowPrice: s.amount, cost: s.amount })), otherwise: s.amount }),
          rule: priceRule,
        }),
      ),
    }),
  },
  'GET /integrations/{platform}/price-rule': { summary: 'Read a price rule', access: 'reseller', reply: priceRule },
  'PUT /integrations/{platform}/price-rule': {
    summary: 'Save a price rule, which reprices every listing there',
    access: 'reseller',
    body: priceRule,
    reply: priceRule,
  },
  'POST /integrations/{platform}/price-rule/previews': {
    summary: 'See what a rule would do to the products in My Store',
    access: 'reseller',
    body: priceRule,
    reply: s.object({
      total: s.count,
      atFloor: s.count,
      losing: s.count,
      samples: s.list(
        s.object({
          productId: s.id,
          name: s.string,
          salePrice: s.amount,
          listedPrice: s.amount,
          profit: s.amount,
          atFloor: s.boolean(),
        }),
      ),
    }),
    perMinute: 300,
  },
  'GET /buybox': {
    summary: "List each live listing's latest buybox check",
    access: 'reseller',
    query: s.object({ cursor: s.cursor }),
    reply: s.page(
      s.object({
        listingId: s.id,
        productId: s.id,
        name: s.string,
        sku: s.string,
        thumbnailUrl: s.nullable(s.string),
        ...buyboxCheck,
      }),
    ),
  },
  'GET /buybox/{listingId}/checks': {
    summary: "List a listing's buybox checks, newest first",
    access: 'reseller',
    query: s.object({ cursor: s.cursor }),
    reply: s.page(s.object({ id: s.id, ...buyboxCheck })),
  },
} satisfies s.Routes;
