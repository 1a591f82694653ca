export { applyImport } from './apply.ts';
export { readImport } from './previews.ts';
export { decide, previewOf, receiveFile } from './runs.ts';
