import { PLATFORM_IDS } from '@reseller/core';
import { ROUTES, type Route, type RouteSpec } from '@reseller/core/api';
import type { Shape } from './validation.ts';

export interface ListedRoute extends RouteSpec {
  route: Route;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  params: Record<string, Shape>;
}

function paramShape(name: string): Shape {
  if (name === 'platform') return { type: 'string', enum: PLATFORM_IDS };
  return /^id$|Id$/.test(name) ? { type: 'string', format: 'uuid' } : { type: 'string', maxLength: 40 };
}

function listed(route: Route, spec: RouteSpec): ListedRoute {
  const [method = '', path = ''] = route.split(' ');
  const names = [...path.matchAll(/\{(\w+)\}/g)].map(([, name = '']) => name);
  const params = Object.fromEntries(names.map((name) => [name, paramShape(name)]));
  return { ...spec, route, method: method.toLowerCase() as ListedRoute['method'], path, params };
}

export const routeList: ListedRoute[] = Object.entries(ROUTES).map(([route, spec]) => listed(route as Route, spec));
