import type { ArkErrors } from 'arktype';
import { Router } from 'express';
import { readControlBody } from '../../control.ts';
import { ControlError } from '../../simulator.ts';

export interface SellerAccount {
  id: string;
  revoked: boolean;
}

/** What a control request names, or a 404 that says what is missing. */
export function found<T>(value: T | undefined, what: string): T {
  if (value === undefined) throw new ControlError(404, `No ${what}`);
  return value;
}

/** Look-ups over a state's sellers. `controls` spreads into a `Marketplace`. */
export function sellerBook<Seller extends SellerAccount>(sellers: Map<string, Seller>) {
  const get = (id: string): Seller => found(sellers.get(id), `seller ${id}`);
  return {
    get,
    /** The seller, unless unknown or revoked. */
    active(id: string | undefined): Seller | undefined {
      const seller = sellers.get(id ?? '');
      return seller?.revoked ? undefined : seller;
    },
    controls: {
      sellerIds: () => [...sellers.keys()],
      revokeKeys(id: string): void {
        get(id).revoked = true;
      },
    },
  };
}

/** The control route that changes how the platform treats one seller. */
export const switchControl = (
  sellerOf: (id: string) => { switches: object },
  reader: (body: unknown) => object | ArkErrors,
) =>
  Router().put('/sellers/:id/switches', (req, res) => {
    res.json(Object.assign(sellerOf(req.params.id).switches, readControlBody(reader, req.body)));
  });
