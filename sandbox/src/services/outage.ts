import { type } from 'arktype';
import { type RequestHandler, Router } from 'express';
import { readControlBody } from '../control.ts';

const setting = type({ down: 'boolean' });

/** After `PUT /outage` with `{down: true}`, a service answers every call with a proxy's error page. */
export function outageSwitch(): { middleware: RequestHandler; control: Router } {
  let isDown = false;
  return {
    middleware: (_req, res, next) => (isDown ? void res.status(503).send('<h1>Service Unavailable</h1>') : next()),
    control: Router().put('/outage', (req, res) => {
      isDown = readControlBody(setting, req.body).down;
      res.json({});
    }),
  };
}
