import { ScrollView, StyleSheet } from 'react-native';
import { formatCount, t } from '../../i18n/index.ts';
import { ProductImage, space } from '../../ui/index.ts';
import type { Product } from './queries.ts';

/** Small enough for the next photo to show at the edge, and for the price field to fit beneath. */
const PHOTO_SIZE = 220;

export function PhotoCarousel({ images }: Pick<Product, 'images'>) {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      snapToInterval={PHOTO_SIZE + space.md}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.photos}
    >
      {images.length === 0 && <ProductImage url={null} size={PHOTO_SIZE / 2} />}
      {images.map(({ id, url }, index) => (
        <ProductImage
          key={id}
          url={url}
          size={PHOTO_SIZE}
          label={t('catalog.photo', { number: formatCount(index + 1) })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { flexGrow: 0, marginHorizontal: -space.edge },
  photos: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingHorizontal: space.edge },
});
