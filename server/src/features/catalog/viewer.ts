import { sql } from 'kysely';
import type { Role, SignedInUser } from '../../http/handlers.ts';

export type Viewer = Pick<SignedInUser, 'id' | 'role'>;

/** The price that this role is shown for the variant `v`. */
export const priceFor = (role: Role) =>
  sql.raw(role === 'customer' ? 'coalesce(v.customer_price, v.reseller_price)' : 'v.reseller_price');
