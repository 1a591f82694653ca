export { ProfitSum } from './ProfitSum.tsx';
