import type { PlatformId } from '@reseller/core';
import { Image } from 'expo-image';
import Package from 'lucide-react-native/icons/package';
import { View } from 'react-native';
import { serverUrl } from '../api/index.ts';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { makeStyles, radius, TONES, type Tone, useColors } from './theme.ts';

export function StatusPill({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const styles = useStyles();
  const backgroundColor = useColors()[TONES[tone].tint];
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor }]}>
        <Text variant="caption" strong color={TONES[tone].strong}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Each colour is dark enough for white letters. */
const MONOGRAMS: Record<PlatformId, [letters: string, color: string]> = {
  trendyol: ['Ty', '#B84A0B'],
  hepsiburada: ['Hb', '#A33B20'],
  n11: ['n11', '#5B3BB5'],
  ciceksepeti: ['Çs', '#1F5FA8'],
  shopify: ['Sh', '#3F7226'],
  pazarama: ['Pz', '#B02272'],
  idefix: ['id', '#14707A'],
  woocommerce: ['Wo', '#6E4796'],
  amazon: ['Az', '#37475A'],
};

/** A round monogram. It is decoration: the platform's name goes beside it. */
export function PlatformMark({ platform, size = 40 }: { platform: PlatformId; size?: number }) {
  const [letters, backgroundColor] = MONOGRAMS[platform];
  return (
    <View aria-hidden style={[useStyles().disc, { width: size, height: size, backgroundColor }]}>
      <Text strong color="onHeader" maxFontSizeMultiplier={1} style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}>
        {letters}
      </Text>
    </View>
  );
}

interface ProductImageProps {
  /** As the API gives it. */
  url: string | null | undefined;
  size?: number;
  /** Leave out when the product's name is beside the picture. */
  label?: string;
}

export function ProductImage({ url, size = 56, label = '' }: ProductImageProps) {
  const styles = useStyles();
  return (
    <View style={[styles.picture, { width: size, height: size }]}>
      {url ? (
        <Image
          source={serverUrl(url)}
          recyclingKey={url}
          accessibilityLabel={label}
          contentFit="contain"
          style={styles.fill}
        />
      ) : (
        <Icon icon={Package} color="muted" size={Math.min(size / 2, 64)} />
      )}
    </View>
  );
}

interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
  /** How much of `value` went wrong. It is drawn in red, at the bar's end. */
  failed?: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, total, failed = 0, tone = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const widthOf = (part: number) => `${total > 0 ? (part / total) * 100 : 0}%` as const;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={{ width: widthOf(value - failed), backgroundColor: colors[TONES[tone].strong] }} />
      <View style={{ width: widthOf(failed), backgroundColor: colors.negative }} />
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } as const;

const useStyles = makeStyles((colors) => ({
  hug: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  pill: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: 12 },
  disc: { ...centred, borderRadius: radius.pill },
  picture: { ...centred, borderRadius: radius.picture, backgroundColor: colors.wash },
  fill: { width: '100%', height: '100%' },
  track: { flexDirection: 'row', height: 8, borderRadius: 4, backgroundColor: colors.line, overflow: 'hidden' },
}));
