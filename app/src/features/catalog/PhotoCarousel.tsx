import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { formatCount, t } from '../../i18n/index.ts';
import { makeStyles, ProductImage, radius, space } from '../../ui/index.ts';
import type { Product } from './queries.ts';

const HEIGHT = 240;

export function PhotoCarousel({ images }: Pick<Product, 'images'>) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  if (images.length === 0) {
    return (
      <View style={[styles.frame, styles.page]}>
        <ProductImage url={null} size={HEIGHT / 2} />
      </View>
    );
  }
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setShown(Math.round(Math.abs(nativeEvent.contentOffset.x) / width))}
      >
        {images.map(({ id, url }, index) => (
          <View key={id} style={[styles.page, { width }]}>
            <ProductImage url={url} size={HEIGHT} label={t('catalog.photo', { number: formatCount(index + 1) })} />
          </View>
        ))}
      </ScrollView>
      {images.length > 1 && (
        <View aria-hidden style={styles.dots}>
          {images.map(({ id }, index) => (
            <View key={id} style={[styles.dot, index === shown && styles.shownDot]} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { borderRadius: radius.sheet, overflow: 'hidden', backgroundColor: colors.wash },
  page: { alignItems: 'center' },
  dots: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.muted },
  shownDot: { width: 16, backgroundColor: colors.accent },
}));
