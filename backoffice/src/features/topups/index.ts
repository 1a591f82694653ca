export { TransferTable } from './TransferTable.tsx';
