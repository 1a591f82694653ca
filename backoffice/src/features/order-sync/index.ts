export { UnreadableOrderTable } from './UnreadableOrderTable.tsx';
