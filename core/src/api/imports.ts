import type * as s from './shapes.ts';

export const importRoutes = {} satisfies s.Routes;
