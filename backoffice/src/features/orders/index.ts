export { OrderTable } from './OrderTable.tsx';
export { ReturnTable } from './ReturnTable.tsx';
