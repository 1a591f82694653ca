import type { OrderAction, SimulatedListing, SimulatedOrder } from '../simulator.ts';
import { Html, html } from './html.ts';

export interface ShopView {
  id: string;
  /** Known for the shops that were opened on this page. */
  keys: Record<string, string> | undefined;
  listings: SimulatedListing[];
  orders: SimulatedOrder[];
}

export interface MarketView {
  platform: string;
  platforms: string[];
  search: string;
  shops: ShopView[];
  /** By barcode; undefined where the platform has no buybox. */
  rivals: Map<string, string> | undefined;
  message: string;
}

const MOST_ROWS = 40;

const ACTIONS: Record<SimulatedOrder['status'], [OrderAction, string][]> = {
  unpaid: [['pay', 'Pay']],
  ready: [['cancel', 'Cancel']],
  accepted: [
    ['cancel', 'Cancel'],
    ['ship', 'Carrier collects'],
  ],
  shipped: [['deliver', 'Carrier delivers']],
  delivered: [['return', 'Return']],
  cancelled: [],
};

const STYLE = new Html(`
  :root { color-scheme: light dark; --accent: light-dark(#7A2A7F, #DDA6E2); --muted: light-dark(#675A6A, #B4A6B7);
    --surface: light-dark(#fff, #211A23); --line: light-dark(#E4DCE3, #3A2F3D) }
  body { margin: 0; font: 16px/1.4 system-ui, sans-serif; background: light-dark(#F6F3F5, #151016); color: light-dark(#241826, #F4EEF4) }
  header { background: #3A1740; color: #fff } header p { color: #D9C3DC } h1, h2 { margin: 0 }
  header > div, main { max-width: 960px; margin: auto; padding: 20px }
  nav { display: flex; flex-wrap: wrap; gap: 6px }
  nav a { color: #fff; padding: 10px 14px; border-radius: 22px; text-decoration: none; text-transform: capitalize }
  nav a[aria-current] { background: #fff; color: #3A1740; font-weight: 600 }
  section { background: var(--surface); border-radius: 16px; padding: 16px; margin: 16px 0 }
  .row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 16px; padding: 8px 0 } .row + .row { border-top: 1px solid var(--line) }
  .row > :first-child { flex: 1 1 240px } small { display: block; color: var(--muted) } b { font-variant-numeric: tabular-nums }
  form { display: flex; gap: 6px } input, button { font: inherit; height: 44px; box-sizing: border-box; border-radius: 22px; padding: 0 16px }
  input { border: 1px solid var(--muted); background: none; min-width: 0 } input[name=price] { width: 120px }
  button { border: 1px solid var(--accent); color: var(--accent); background: none; font-weight: 600; cursor: pointer }
  button.main { background: var(--accent); color: var(--surface) } code { user-select: all; overflow-wrap: anywhere }
  [role=status] { border-left: 4px solid var(--accent) }`);

function listingRow(
  { platform, rivals }: MarketView,
  shop: ShopView,
  { barcode, sku, title, price, stock }: SimulatedListing,
) {
  const path = `/market/${platform}/${shop.id}`;
  return html`<div class="row">
    <div>${title}<small>${sku} · ${stock} in stock</small></div><b>₺${price}</b>
    ${
      rivals &&
      html`<form method="post" action="${path}/rival"><input type="hidden" name="barcode" value="${barcode}">
        <input name="price" inputmode="decimal" aria-label="Rival's price" placeholder="No rival" value="${rivals.get(barcode)}">
        <button>Set rival</button></form>`
    }
    <form method="post" action="${path}/buy"><button class="main" name="barcode" value="${barcode}">Buy one</button></form>
  </div>`;
}

function orderRow({ platform }: MarketView, shop: ShopView, { number, status, returnStatus }: SimulatedOrder) {
  const actions = returnStatus ? [] : ACTIONS[status];
  return html`<div class="row">
    <div>Order ${number}<small>${status}${returnStatus && `, return ${returnStatus}`}</small></div>
    <form method="post" action="/market/${platform}/${shop.id}/act"><input type="hidden" name="number" value="${number}">
      ${actions.map(([action, label]) => html`<button name="action" value="${action}">${label}</button>`)}</form>
  </div>`;
}

function shopSection(view: MarketView, shop: ShopView) {
  return html`<section><h2>Shop ${shop.id}</h2>
    ${Object.entries(shop.keys ?? {}).map(([name, key]) => html`<div class="row"><div><small>${name}</small><code>${key}</code></div></div>`)}
    ${shop.orders.slice(-MOST_ROWS / 4).map((order) => orderRow(view, shop, order))}
    ${shop.listings.slice(0, MOST_ROWS).map((listing) => listingRow(view, shop, listing))}
    ${shop.listings.length === 0 && html`<p>Nothing to buy here. Save this shop's keys in the app, and publish to it.</p>`}
    ${shop.listings.length > MOST_ROWS && html`<p>${shop.listings.length - MOST_ROWS} more. Search to find them.</p>`}
  </section>`;
}

export function marketPage(view: MarketView): string {
  const tab = (name: string) =>
    html`<a href="/market/${name}" ${name === view.platform && html`aria-current="page"`}>${name}</a>`;
  return html`<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>Simulated marketplaces</title><style>${STYLE}</style>
    <header><div><h1>Simulated marketplaces</h1>
      <p>Buy what a reseller has published, or undercut them as a rival, and watch the app follow.</p>
      <nav>${view.platforms.map(tab)}</nav></div></header>
    <main>
      ${view.message && html`<section role="status">${view.message}</section>`}
      <div class="row">
        <form><input name="search" type="search" aria-label="Search listings" placeholder="Search listings" value="${view.search}"></form>
        <form method="post" action="/market/${view.platform}/shops"><button>Open a shop and show its keys</button></form>
      </div>
      ${view.shops.map((shop) => shopSection(view, shop))}
      ${view.shops.length === 0 && html`<section>Nothing is on sale here yet. Open a shop, enter its keys in the app and publish to it, or buy on Hepsiburada, where the demo's reseller is selling already.</section>`}
    </main></html>`.text;
}
