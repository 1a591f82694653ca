import { ApiError, CURRENCY, toDecimal } from '@reseller/core';
import express, { type Request, type Response, Router } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Context } from '../../infra/context.ts';
import { UUID_PATTERN } from '../../infra/cursor.ts';
import { getByPaymentRef, resultPath, settle } from './cards.ts';
import { hasTestPage, providerOf } from './gateway.ts';
import { signConfirmation } from './local-provider.ts';
import { type PageLanguage, resultPage, testPaymentPage } from './page-views.ts';
import { type Confirmation, PAYMENT_PATHS } from './provider.ts';
import { missingTopUp, selectTopUps } from './top-up.ts';

const MOST_BODY_BYTES = 16_000;
const readForm = express.urlencoded({ limit: MOST_BODY_BYTES });
const readBytes = express.raw({ limit: MOST_BODY_BYTES, type: () => true, inflate: false });

const languageOf = (req: Request): PageLanguage => (req.acceptsLanguages('en', 'tr') === 'tr' ? 'tr' : 'en');
const sendPage = (res: Response, html: string) => void res.set('cache-control', 'no-store').send(html);

function matching(pattern: RegExp, value: unknown): string {
  if (typeof value === 'string' && pattern.test(value)) return value;
  throw missingTopUp();
}

/** What the provider and the buyer's browser reach. Neither carries a session of ours. */
export function paymentPages(ctx: Context): Router {
  const router = Router();
  const provider = providerOf(ctx);
  if (!provider) return router;
  const confirm = async (confirmation: Confirmation) => settle(ctx, await provider.handleConfirmation(confirmation));
  const bySession = (paymentRef: unknown) => getByPaymentRef(ctx, matching(/^[!-~]{1,200}$/, paymentRef));
  // One buyer's reloads must not use up the questions that the provider allows the whole installation.
  const questions = new RateLimiterMemory({ points: 5, duration: 60 });

  router.post(PAYMENT_PATHS.confirmation, readBytes, async (req, res) => {
    await confirm({ body: req.body ?? Buffer.alloc(0), headers: req.headers });
    res.json({});
  });

  router.post(PAYMENT_PATHS.return, readForm, async (req, res) => {
    const topUp = await bySession(req.body?.token);
    const mayAsk = topUp.status !== 'paid' && (await questions.consume(topUp.id).catch(() => false));
    if (mayAsk) {
      // The sweep asks again, so whatever the provider says the buyer gets a page.
      await confirm({ paymentRef: req.body.token }).catch((err) => {
        if (!(err instanceof ApiError)) throw err;
      });
    }
    res.redirect(303, resultPath(topUp));
  });

  router.get(`${PAYMENT_PATHS.result}/:id`, async (req, res) => {
    const topUp = await selectTopUps(ctx)
      .where('id', '=', matching(UUID_PATTERN, req.params.id))
      .where('method', '=', 'card')
      .executeTakeFirstOrThrow(missingTopUp);
    sendPage(res, resultPage(topUp, languageOf(req)));
  });

  if (!hasTestPage(ctx.config)) return router;
  router
    .route(`${PAYMENT_PATHS.testPage}/:paymentRef`)
    .get(async (req, res) => {
      const topUp = await bySession(req.params.paymentRef);
      if (topUp.status === 'pending') sendPage(res, testPaymentPage(topUp, languageOf(req)));
      else res.redirect(303, resultPath(topUp));
    })
    .post(readForm, async (req, res) => {
      const { paymentRef } = req.params;
      const topUp = await bySession(paymentRef);
      const amount = { value: toDecimal(topUp.amount), currency: CURRENCY };
      await confirm(
        signConfirmation(ctx, { paymentRef, topUpId: topUp.id, success: String(req.body?.success), amount }),
      );
      res.redirect(303, resultPath(topUp));
    });
  return router;
}
