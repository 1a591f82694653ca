export {
  type Connection,
  findConnection,
  loadConnection,
  loadConnections,
  NEW_CONNECTION_TERMS,
  requireConnection,
} from './connection.ts';
export { reportFailure, reportSuccess, tryKeys, verifyKeys } from './health.ts';
export { mergeKeys } from './keys.ts';
export { assertShopIsFree, forgetConnection, saveConnection } from './save.ts';
export { anyWorkingShop, platformsWithWorkingShop, shopOf, withoutKeys } from './shops.ts';
export { describeConnection } from './view.ts';
