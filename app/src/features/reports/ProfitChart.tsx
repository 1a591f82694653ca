import { today } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { scaleLinear } from 'd3-scale';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { formatAmount, formatCount, formatDay, isRtl, t } from '../../i18n/index.ts';
import { Amount, IconButton, Stack, Text, useColors } from '../../ui/index.ts';
import { fonts } from '../../ui/Text.tsx';

type Days = ReplyOf<'GET /reports'>['days'];

const HEIGHT = 180;
const PLOT = { top: 8, bottom: HEIGHT - 26 };
const TICKS = 4;
const DIGIT_WIDTH = 7;
const DATE_WIDTH = 52;
const WIDEST_BAR = 24;

/** Floats place the bars; every figure that is read comes from the exact amount. */
function layOut(days: Days, width: number) {
  const nets = days.map(({ net }) => Number(net));
  const y = scaleLinear([Math.min(0, ...nets), Math.max(1, ...nets)], [PLOT.bottom, PLOT.top]).nice(TICKS);
  const ticks = y.ticks(TICKS);
  const gutter = DIGIT_WIDTH * Math.max(...ticks.map((tick) => formatCount(tick).length));
  const x = scaleLinear([0, days.length], [gutter + DIGIT_WIDTH, width]);
  const step = x(1) - x(0);
  const barWidth = Math.min(step * 0.7, WIDEST_BAR);
  const bar = (net: number, index: number) =>
    `M${x(index + 0.5) - barWidth / 2} ${y(0)}V${y(net)}h${barWidth}V${y(0)}z`;
  const barsWhere = (sign: number) =>
    nets.map((net, index) => (Math.sign(net) === sign ? bar(net, index) : '')).join('');
  return { x, y, ticks, gutter, step, gains: barsWhere(1), losses: barsWhere(-1) };
}

export function ProfitChart({ days }: { days: Days }) {
  const [width, setWidth] = useState(0);
  const last = days.length - 1;
  const [index, setIndex] = useState(() => Math.max(0, days.filter(({ day }) => day <= today()).length - 1));
  const selected = days[index];
  if (!selected) return null;

  const layout = layOut(days, width);
  const select = (wanted: number) => setIndex(Math.min(last, Math.max(0, wanted)));
  const follow = ({ nativeEvent }: GestureResponderEvent) => select(Math.floor(layout.x.invert(nativeEvent.locationX)));
  return (
    <Stack gap="md">
      <Stack row>
        <Stack grow accessible role="status">
          <Text variant="caption" color="muted">
            {formatDay(selected.day)}
          </Text>
          <Amount value={selected.net} kind="profit" variant="heading" />
        </Stack>
        {/* Days run left to right in every language, and so do the arrows. */}
        <View style={{ flexDirection: isRtl ? 'row-reverse' : 'row' }}>
          <IconButton
            icon={ChevronLeft}
            label={t('reports.previousDay')}
            disabled={index === 0}
            onPress={() => select(index - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('reports.nextDay')}
            disabled={index === last}
            onPress={() => select(index + 1)}
          />
        </View>
      </Stack>
      <View
        accessible
        role="slider"
        aria-label={t('reports.daily')}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={index}
        aria-valuetext={`${formatDay(selected.day)}: ${formatAmount(selected.net)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => select(index + (nativeEvent.actionName === 'increment' ? 1 : -1))}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        style={{ height: HEIGHT }}
      >
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          {width > 0 && <Drawing days={days} width={width} index={index} layout={layout} />}
        </View>
      </View>
    </Stack>
  );
}

interface DrawingProps {
  days: Days;
  width: number;
  index: number;
  layout: ReturnType<typeof layOut>;
}

function Drawing({ days, width, index, layout: { x, y, ticks, gutter, step, gains, losses } }: DrawingProps) {
  const colors = useColors();
  // Centred labels sit in the same place whichever way the language is written.
  const label = {
    fill: colors.muted,
    fontSize: 12,
    fontFamily: fonts.regular.fontFamily,
    textAnchor: 'middle',
  } as const;
  const labelEvery = Math.ceil(DATE_WIDTH / step);
  const dates = days
    .map(({ day }, at) => ({ day, centre: x(at + 0.5) }))
    .filter(({ centre }, at) => at % labelEvery === 0 && centre + DATE_WIDTH / 2 <= width);
  return (
    <Svg width={width} height={HEIGHT}>
      <Rect x={x(index)} y={0} width={Math.max(step, 2)} height={PLOT.bottom + 4} rx={3} fill={colors.accentTint} />
      {ticks.map((tick) => (
        <G key={tick}>
          <Line x1={x(0)} x2={width} y1={y(tick)} y2={y(tick)} stroke={tick === 0 ? colors.muted : colors.line} />
          <SvgText {...label} x={gutter / 2} y={y(tick) + 4}>
            {formatCount(tick)}
          </SvgText>
        </G>
      ))}
      <Path d={gains} fill={colors.positive} />
      <Path d={losses} fill={colors.negative} />
      {dates.map(({ day, centre }) => (
        <SvgText key={day} {...label} x={centre} y={HEIGHT - 4}>
          {formatDay(day, { year: false })}
        </SvgText>
      ))}
    </Svg>
  );
}
