export { askForPush, pushPermission } from './permission.ts';
export { usePush } from './usePush.ts';
