import { CURRENCY, toDecimal } from '@reseller/core';
import type { TopUp } from './top-up.ts';

// These pages show only the words below, amounts and our own ids, so nothing in them needs escaping.

const ENGLISH = {
  testTitle: 'Test payment',
  amount: 'Balance top-up',
  testCard: 'Test card',
  testNote: 'No card is charged. Choose how the bank answers.',
  pay: 'Pay',
  decline: 'Decline the payment',
  paid: 'Payment received',
  paidNote: 'The amount has been added to your balance.',
  failed: 'The payment did not go through',
  failedNote: 'Your balance has not changed. You can try again in the app.',
  pending: 'Waiting for the bank',
  pendingNote: 'Your balance will be updated once the payment is confirmed. Do not pay again.',
  backToApp: 'Back to the app',
};

const TURKISH: typeof ENGLISH = {
  testTitle: 'Test ödemesi',
  amount: 'Bakiye yükleme',
  testCard: 'Test kartı',
  testNote: 'Hiçbir karttan para çekilmez. Bankanın yanıtını siz seçin.',
  pay: 'Öde',
  decline: 'Ödemeyi reddet',
  paid: 'Ödeme alındı',
  paidNote: 'Tutar bakiyenize eklendi.',
  failed: 'Ödeme gerçekleşmedi',
  failedNote: 'Bakiyeniz değişmedi. Uygulamadan yeniden deneyebilirsiniz.',
  pending: 'Bankanın onayı bekleniyor',
  pendingNote: 'Ödeme onaylanınca bakiyeniz güncellenecek. Yeniden ödeme yapmayın.',
  backToApp: 'Uygulamaya dön',
};

const WORDS = { en: ENGLISH, tr: TURKISH };
export type PageLanguage = keyof typeof WORDS;

const STYLE = `
  :root { color-scheme: light dark; --ground: #F6F3F5; --surface: #FFF; --ink: #241826; --muted: #675A6A;
    --header: #3A1740; --accent: #7A2A7F; --on-accent: #FFF; --tint: #F3E4F4;
    --paid: #16683F; --paid-tint: #E0F2E7; --pending: #835000; --pending-tint: #FBEED5;
    --failed: #B0232D; --failed-tint: #FBE5E6 }
  @media (prefers-color-scheme: dark) { :root { --ground: #151016; --surface: #211A23; --ink: #F4EEF4; --muted: #B4A6B7;
    --header: #2F1534; --accent: #DDA6E2; --on-accent: #2A0F2E; --tint: #3D2442;
    --paid: #7AD6A2; --paid-tint: #173325; --pending: #F0C070; --pending-tint: #3A2B10;
    --failed: #FF9A9F; --failed-tint: #421C20 } }
  * { box-sizing: border-box; margin: 0 }
  body { background: var(--ground); color: var(--ink); font: 16px/22px 'Source Sans 3', system-ui, sans-serif }
  main { display: flex; flex-direction: column; max-width: 480px; min-height: 100dvh; margin: auto }
  header { padding: 28px 20px 52px; background: var(--header); color: #FFF }
  header p { margin-top: 24px; color: #D9C3DC }
  h1 { font-size: 26px; line-height: 32px; font-weight: 600 }
  strong { font-size: 36px; line-height: 42px; font-weight: 600; font-variant-numeric: tabular-nums }
  section { flex: 1; display: flex; flex-direction: column; gap: 12px; padding: 24px 20px; background: var(--ground) }
  header + section { margin-top: -24px; border-radius: 24px 24px 0 0 }
  section p, small { color: var(--muted) }
  small { display: block; font-size: 14px }
  svg { fill: none; stroke: currentColor; stroke-width: 1.75; stroke-linecap: round; stroke-linejoin: round }
  .card { display: flex; align-items: center; gap: 16px; padding: 16px; border-radius: 16px; background: var(--surface) }
  .card svg { width: 44px; padding: 11px; border-radius: 50%; background: var(--tint); color: var(--accent) }
  .result { align-items: center; justify-content: center; text-align: center }
  .result svg { width: 80px; margin-bottom: 12px; padding: 20px; border-radius: 50% }
  footer { display: grid; gap: 8px; padding: 0 20px 24px; text-align: center }
  .button { padding: 15px 24px; border: 0; border-radius: 26px; background: var(--accent); color: var(--on-accent);
    font: inherit; font-weight: 600; text-decoration: none; cursor: pointer }
  .button.quiet { background: none; color: var(--accent) }
  .button:active { opacity: .75 }`;

const ICONS = {
  card: '<rect x="2" y="5" width="20" height="14" rx="2"/><path d="M2 10h20"/>',
  paid: '<path d="M4 12.5l5 5L20 6.5"/>',
  failed: '<path d="M6 6l12 12M18 6L6 18"/>',
  pending: '<circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/>',
};

const icon = (name: keyof typeof ICONS, style = '') =>
  `<svg viewBox="0 0 24 24" aria-hidden="true" style="${style}">${ICONS[name]}</svg>`;

const page = (language: PageLanguage, title: string, content: string, head = '') => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">${head}
<title>${title}</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>${content}</main>
</html>`;

export function testPaymentPage({ amount }: TopUp, language: PageLanguage): string {
  const words = WORDS[language];
  const money = new Intl.NumberFormat(language, {
    style: 'currency',
    currency: CURRENCY,
    currencyDisplay: 'narrowSymbol',
  });
  const content = `
    <header>
      <h1>${words.testTitle}</h1>
      <p>${words.amount}</p>
      <strong>${money.format(toDecimal(amount) as `${number}`)}</strong>
    </header>
    <section>
      <div class="card">${icon('card')}<div>${words.testCard}<small>•••• •••• •••• 0008</small></div></div>
      <p>${words.testNote}</p>
    </section>
    <form method="post">
      <footer>
        <button class="button" name="success" value="true">${words.pay}</button>
        <button class="button quiet" name="success" value="false">${words.decline}</button>
      </footer>
    </form>`;
  return page(language, words.testTitle, content);
}

/** Leads back to the app by itself. A phone's browser sheet closes when it reaches the app's own address. */
export function resultPage({ id, status, startedOnPhone }: TopUp, language: PageLanguage): string {
  const words = WORDS[language];
  const state = status === 'paid' || status === 'failed' ? status : 'pending';
  const appUrl = `${startedOnPhone ? 'reseller:/' : ''}/top-ups/${id}`;
  const content = `
    <section class="result">
      ${icon(state, `color: var(--${state}); background: var(--${state}-tint)`)}
      <h1>${words[state]}</h1>
      <p>${words[`${state}Note`]}</p>
    </section>
    <footer><a class="button" href="${appUrl}">${words.backToApp}</a></footer>`;
  return page(language, words[state], content, `<meta http-equiv="refresh" content="1;url=${appUrl}">`);
}
