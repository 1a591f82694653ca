import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Polyline } from 'react-native-svg';
import { formatAmount, formatDateTime, t } from '../../i18n/index.ts';
import { Stack, Text, useColors } from '../../ui/index.ts';
import type { Check } from './queries.ts';

const HEIGHT = 140;
const INSET = 4;
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

const SERIES = [
  { name: 'floor', color: 'muted', dashes: '2 5', of: (check: Check) => check.floor },
  { name: 'bestPrice', color: 'warning', dashes: '7 5', of: (check: Check) => check.bestPrice },
  { name: 'ourPrice', color: 'accent', dashes: undefined, of: (check: Check) => check.newPrice ?? check.ourPrice },
] as const;

/** Our price, the best price and the floor over time. The checks come newest first, and are listed beneath it. */
export function PriceChart({ checks }: { checks: readonly Check[] }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const prices = checks
    .flatMap((check) => SERIES.flatMap(({ of }) => of(check) ?? []))
    .sort((a, b) => Number(a) - Number(b));
  const [lowest, highest, newest, oldest] = [prices[0], prices.at(-1), checks[0], checks.at(-1)];
  if (!lowest || !highest || !newest || !oldest || newest === oldest) return null;

  const x = scaleLinear([Date.parse(oldest.checkedAt), Date.parse(newest.checkedAt)], [INSET, width - INSET]);
  const y = scaleLinear([Number(lowest), Number(highest)], [HEIGHT - INSET, INSET]);
  const pointsOf = (of: (check: Check) => string | null) =>
    checks.flatMap((check) => (of(check) ? `${x(Date.parse(check.checkedAt))},${y(Number(of(check)))}` : [])).join(' ');
  const strokeOf = ({ color, dashes }: (typeof SERIES)[number]) =>
    ({ stroke: colors[color], strokeDasharray: dashes, strokeWidth: 2, strokeLinecap: 'round', fill: 'none' }) as const;

  return (
    <Stack gap="sm" aria-hidden>
      <Stack row gap="sm" align="stretch" style={LEFT_TO_RIGHT}>
        <View style={{ flex: 1, height: HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width={width} height={HEIGHT}>
            {SERIES.map((series) => (
              <Polyline key={series.name} points={pointsOf(series.of)} {...strokeOf(series)} />
            ))}
          </Svg>
        </View>
        <Stack justify="space-between" align="flex-end">
          <Caption>{formatAmount(highest)}</Caption>
          <Caption>{formatAmount(lowest)}</Caption>
        </Stack>
      </Stack>
      <Stack row wrap justify="space-between" style={LEFT_TO_RIGHT}>
        <Caption>{formatDateTime(oldest.checkedAt)}</Caption>
        <Caption>{formatDateTime(newest.checkedAt)}</Caption>
      </Stack>
      <Stack row wrap gap="lg">
        {[...SERIES].reverse().map((series) => (
          <Stack key={series.name} row gap="xs">
            <Svg width={22} height={4}>
              <Line x1={1} x2={21} y1={2} y2={2} {...strokeOf(series)} />
            </Svg>
            <Caption>{t(`buybox.${series.name}`)}</Caption>
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}

const Caption = ({ children }: { children: string }) => (
  <Text variant="caption" color="muted">
    {children}
  </Text>
);
