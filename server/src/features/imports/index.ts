export { decide as decideImport, previewFile } from './runs.ts';
