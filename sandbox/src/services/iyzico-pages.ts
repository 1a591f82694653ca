const page = (content: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Simulated iyzico</title>
<style>
  body { max-width: 360px; margin: 48px auto; padding: 0 20px; font: 16px/1.4 system-ui, sans-serif }
  input, button { box-sizing: border-box; width: 100%; margin: 8px 0; padding: 12px; font: inherit }
</style>
<main><h1>Simulated iyzico</h1>${content}</main>
</html>`;

export const cardFormPage = (order: { paidPrice: string; currency: string }, goodCard: string): string =>
  page(`
    <form method="post">
      <label>Card number <input name="cardNumber" inputmode="numeric" value="${goodCard}"></label>
      <p>Any other number is declined.</p>
      <button>Pay ${Number(order.paidPrice).toFixed(2)} ${order.currency}</button>
    </form>`);

/** Whatever the bank said, the buyer's browser carries the token back to the merchant. */
export const returnPage = (callbackUrl: string, token: string): string =>
  page(`
    <form method="post" action="${encodeURI(callbackUrl)}">
      <input type="hidden" name="token" value="${token}">
      <button>Return to the shop</button>
    </form>
    <script>document.forms[0].submit()</script>`);
