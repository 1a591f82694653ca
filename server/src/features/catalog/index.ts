export { categoryAndBelow, categoryAt, categoryPaths, requireCategory } from './categories.ts';
export { codeKey, variantsByCode } from './codes.ts';
export { htmlOf, safeDescription } from './descriptions.ts';
export { imageUrl, thumbnailUrlOf } from './image-urls.ts';
export { storePicture } from './images.ts';
export { lowStockIds } from './low-stock.ts';
export { insertProducts, type NewProduct, type ProductChange, updateProducts } from './save-products.ts';
export { insertVariants, type NewVariant, updateVariants, type VariantChange } from './save-variants.ts';
export { wordsOf } from './words.ts';
