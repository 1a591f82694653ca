import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import express, { type Response, Router } from 'express';
import { readControlBody } from '../control.ts';
import type { Definition, Service } from '../simulator.ts';
import { outageSwitch } from './outage.ts';

const MOST_MESSAGES = 100;
const MOST_RECEIPT_IDS = 1000;
const MOST_MESSAGE_BYTES = 4096;
const MOST_KEPT = 10_000;

const message = type({ to: /^Expo(nent)?PushToken\[.+\]$/, 'title?': 'string', 'body?': 'string', 'data?': 'object' });
const messages = message.array();
const receiptRequest = type({ ids: 'string[]' });
/** How Expo treats a token: the error that its tickets or receipts carry, and the project that it belongs to. */
const device = type({ 'ticketError?': 'string', 'receiptError?': 'string', 'project?': 'string' });

type Message = typeof message.infer;

interface State {
  devices: Map<string, typeof device.infer>;
  accepted: Map<string, { message: Message; error: string | undefined }>;
}

const refuse = (res: Response, code: string, details?: object) =>
  void res.status(400).json({ errors: [{ code, message: code, details }] });

const failed = (error: string) => ({ status: 'error', message: error, details: { error } });

/** Expo's push service. Receipts are ready at once. */
export const expo: Definition<State, Service> = {
  initialState: () => ({ devices: new Map(), accepted: new Map() }),
  create({ state: { devices, accepted } }) {
    const outage = outageSwitch();

    function ticketFor(message: Message) {
      const { ticketError, receiptError } = devices.get(message.to) ?? {};
      if (ticketError) return failed(ticketError);
      const id = randomUUID();
      const isTooBig = Buffer.byteLength(JSON.stringify(message)) > MOST_MESSAGE_BYTES;
      accepted.set(id, { message, error: isTooBig ? 'MessageTooBig' : receiptError });
      if (accepted.size > MOST_KEPT) accepted.delete(accepted.keys().next().value ?? '');
      return { status: 'ok', id };
    }

    const api = Router().use(outage.middleware, express.json({ limit: '1mb' }));
    api.post('/--/api/v2/push/send', ({ body }, res) => {
      if (!messages.allows(body)) return refuse(res, 'VALIDATION_ERROR');
      if (body.length > MOST_MESSAGES) return refuse(res, 'PUSH_TOO_MANY_NOTIFICATIONS');
      const tokens = body.map(({ to }) => to);
      const projects = Object.groupBy(tokens, (token) => devices.get(token)?.project ?? '@operator/reseller');
      if (Object.keys(projects).length > 1) return refuse(res, 'PUSH_TOO_MANY_EXPERIENCE_IDS', projects);
      res.json({ data: body.map(ticketFor) });
    });
    api.post('/--/api/v2/push/getReceipts', ({ body }, res) => {
      if (!receiptRequest.allows(body)) return refuse(res, 'VALIDATION_ERROR');
      if (body.ids.length > MOST_RECEIPT_IDS) return refuse(res, 'PUSH_TOO_MANY_RECEIPTS');
      const receipts = body.ids.flatMap((id) => {
        const push = accepted.get(id);
        return push ? [[id, push.error ? failed(push.error) : { status: 'ok' }]] : [];
      });
      res.json({ data: Object.fromEntries(receipts) });
    });

    const control = Router()
      .use(outage.control)
      .get('/messages', (_req, res) => {
        res.json({ items: [...accepted.values()].flatMap(({ message, error }) => (error ? [] : message)) });
      })
      .put('/devices/:token', (req, res) => {
        devices.set(req.params.token, readControlBody(device, req.body));
        res.json({});
      });
    return { servesHost: (host) => host === 'exp.host', api, control };
  },
};
