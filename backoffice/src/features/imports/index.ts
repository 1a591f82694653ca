export { RunTable } from './RunTable.tsx';
