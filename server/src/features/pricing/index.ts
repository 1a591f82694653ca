export { feesInForce } from './fee-schedules.ts';
export { headlineCommission, loadPricing, type Pricing, sellingTermsOf } from './terms.ts';
