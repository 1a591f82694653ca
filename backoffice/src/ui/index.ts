export * from './actions.tsx';
export * from './cells.tsx';
export * from './DataTable.tsx';
export * from './filters.tsx';
export * from './Loaded.tsx';
export * from './Page.tsx';
export { ignoringAccents, SearchSelect } from './SearchSelect.tsx';
export type { Tone } from './theme.ts';
