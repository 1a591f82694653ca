import type { ArkErrors } from 'arktype';
import type { Request, Response } from 'express';
import { queryText, Refusal } from '../common/http.ts';
import { toLiraText } from '../common/money.ts';
import { readOr } from '../common/reading.ts';
import { MARKETPLACE_ID, type Visit } from './seller.ts';

/** One call of the API, under the name by which Amazon rations it. */
export interface Operation {
  name: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  perSecond: number;
  burst: number;
  role?: 'listings' | 'orders';
  answer(visit: Visit, req: Request, res: Response): void;
}

export const apiError = (status: number, code: string, message: string, details = ''): Refusal =>
  new Refusal(status, { errors: [{ code, message, details }] });

export const invalidInput = (message: string): Refusal => apiError(400, 'InvalidInput', message);

export const denied = (details = ''): Refusal =>
  apiError(403, 'Unauthorized', 'Access to requested resource is denied.', details);

export const quotaExceeded = (): Refusal =>
  apiError(429, 'QuotaExceeded', 'You exceeded your quota for the requested resource.');

export const readInput = <T>(reader: (input: unknown) => T | ArkErrors, input: unknown): T =>
  readOr(reader, input, invalidInput);

/** A comma-separated parameter, each entry one of `allowed`. */
export function queryChoices(req: Request, name: string, allowed: readonly string[]): string[] | undefined {
  const chosen = queryText(req, name)?.split(',');
  if (chosen?.some((choice) => !allowed.includes(choice))) throw invalidInput(`Invalid '${name}' provided.`);
  return chosen;
}

export function requireMarketplace(req: Request): void {
  if (!queryChoices(req, 'marketplaceIds', [MARKETPLACE_ID])) throw invalidInput("Missing 'marketplaceIds'.");
}

export function requireSeller({ seller }: Visit, sellerId: unknown): void {
  if (sellerId !== seller.id) throw invalidInput("Invalid 'sellerId' provided.");
}

/** The blocks of a view that `includedData` names. */
export const included = (blocks: Record<string, unknown>, names: readonly string[]) =>
  Object.fromEntries(names.map((name) => [name, blocks[name]]));

export const money = (kurus: bigint) => ({ amount: toLiraText(kurus), currencyCode: 'TRY' });

export const timeText = (at: number): string => new Date(at).toISOString();
