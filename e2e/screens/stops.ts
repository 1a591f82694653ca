/**
 * Every screen, sheet and state, in the order of the tour. A stop opens `path` as the reseller, or `as` another member,
 * and may then `act`. Controls are found by the key of their words, so that the tour runs in any language.
 */
export function stopsOf({ dear, cup, job, orders, listing, topUp, announcement }) {
  return {
    'sign-in': {
      as: 'nobody',
      path: '/',
      async act({ type, press, see }) {
        await type('signIn.login', crypto.randomUUID().slice(0, 8));
        await type('signIn.password', 'not the password');
        await press('signIn.submit');
        await see('errors.wrong_credentials');
      },
    },
    'staff-only': { as: 'staff', path: '/' },
    // A browser has no fingerprint reader, so its lock asks for the password at once.
    lock: { path: '/', preferences: { biometric: true }, act: ({ see }) => see('signIn.passwordNeeded') },
    'new-dashboard': { as: 'newcomer', path: '/' },
    'new-store': { as: 'newcomer', path: '/catalog?tab=store' },
    'new-orders': { as: 'newcomer', path: '/orders' },
    'customer-product': { as: 'customer', path: `/products/${cup.id}` },
    offline: { path: '/', preferences: { hideAmounts: true }, act: ({ goOffline }) => goOffline() },
    dashboard: { path: '/' },
    catalog: { path: '/catalog' },
    'catalog-selecting': { path: '/catalog?tab=store', act: ({ press }) => press('catalog.select') },
    product: { path: `/products/${dear.id}` },
    'new-order': { path: `/products/${dear.id}/order`, act: ({ press }) => press('orders.place') },
    'bulk-price': {
      path: '/bulk-price',
      async act({ type, see }) {
        await type('store.markupLabel', '5');
        await see('pricing.preview');
      },
    },
    publish: {
      path: '/publish',
      async act({ page, see }) {
        await page.getByRole('checkbox').click();
        await see('publishing.readiness');
      },
    },
    jobs: { path: '/jobs' },
    job: { path: `/jobs/${job.id}` },
    integrations: { path: '/integrations' },
    integration: { path: '/integrations/trendyol' },
    'integration-failing': { path: '/integrations/n11', act: ({ press }) => press('integrations.terms') },
    listings: { path: '/listings' },
    'price-rules': { path: '/price-rules' },
    'price-rule': { path: '/price-rules/trendyol' },
    buybox: { path: '/buybox' },
    'buybox-checks': { path: `/buybox/${listing.id}` },
    orders: { path: '/orders' },
    'orders-waiting': { path: '/orders?status=awaiting_balance' },
    'order-waiting': { path: `/orders/${orders.waiting.id}` },
    'order-flagged': { path: `/orders/${orders.flagged.id}` },
    'order-shipped': { path: `/orders/${orders.shipped.id}` },
    'return-sheet': { path: `/orders/${orders.shipped.id}`, act: ({ press }) => press('orders.return.title') },
    'cancel-dialog': { path: `/orders/${orders.fresh.id}`, act: ({ press }) => press('orders.cancel.action') },
    statement: { path: '/statement', act: ({ press }) => press('statement.period.custom', 'radio') },
    'top-up-card': { path: '/top-up?amount=2500.00' },
    'top-up-transfer': { path: '/top-up', act: ({ press }) => press('topups.methods.transfer', 'radio') },
    'top-ups': { path: '/top-ups' },
    'top-up-result': { path: `/top-ups/${topUp.id}` },
    reports: { path: '/reports' },
    announcements: { path: '/announcements' },
    announcement: { path: `/announcements/${announcement.id}` },
    notifications: { path: '/notifications' },
    account: { path: '/account' },
    settings: { path: '/settings' },
    sessions: { path: '/sessions' },
    password: { path: '/password' },
  };
}
