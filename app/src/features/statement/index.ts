export { PeriodPicker, usePeriod } from './PeriodPicker.tsx';
export { TransactionRow } from './TransactionRow.tsx';
