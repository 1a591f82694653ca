import express, { Router } from 'express';
import type { Definition, Service } from '../simulator.ts';

/** A file's bytes in base64, or the status and `location` that its address answers with. */
interface Served {
  base64: string;
  status: number;
  location: string | undefined;
}

interface State {
  served: Map<string, Served>;
  fetches: Map<string, number>;
}

/** A supplier's web server at `supplier.example`, which holds feeds and pictures. */
export const files: Definition<State, Service> = {
  initialState: () => ({ served: new Map(), fetches: new Map() }),
  create({ state: { served, fetches } }) {
    const api = Router().get('/:name', ({ params: { name } }, res) => {
      const file = served.get(name);
      if (!file) return void res.sendStatus(404);
      fetches.set(name, (fetches.get(name) ?? 0) + 1);
      if (file.location) res.location(file.location);
      res.status(file.status).send(Buffer.from(file.base64, 'base64'));
    });
    const control = Router()
      .put('/:name', express.raw({ type: () => true, limit: '20mb' }), ({ params, query, body }, res) => {
        const base64 = Buffer.isBuffer(body) ? body.toString('base64') : '';
        served.set(params.name, { base64, status: Number(query.status ?? 200), location: query.location?.toString() });
        res.json({});
      })
      .get('/:name', ({ params }, res) => void res.json({ fetches: fetches.get(params.name) ?? 0 }));
    return { servesHost: (host) => host === 'supplier.example', api, control };
  },
};
