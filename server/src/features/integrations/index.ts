export { type Connection, loadConnection } from './connection.ts';
export { reportFailure, reportSuccess, verifyKeys } from './health.ts';
export { scaled } from './quotas.ts';
export { anyWorkingShop, shopOf, withoutKeys } from './shops.ts';
