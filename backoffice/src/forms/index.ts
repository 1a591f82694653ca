export * from './Form.tsx';
export { LeaveGuard } from './LeaveGuard.tsx';
export { RowList } from './RowList.tsx';
export type { Reader } from './reader.ts';
export { useWriteForm } from './use-write-form.ts';
