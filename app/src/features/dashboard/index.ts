export { useDashboard } from './queries.ts';
