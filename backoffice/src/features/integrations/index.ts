export { ConnectionTable } from './ConnectionTable.tsx';
export { FeeSchedules } from './FeeSchedules.tsx';
