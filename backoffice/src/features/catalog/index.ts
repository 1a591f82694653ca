export { ProductTable } from './ProductTable.tsx';
