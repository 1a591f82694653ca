import { useCallback, useEffect, useRef, useState } from 'react';
import {
  Platform,
  ScrollView,
  type ScrollViewInstance,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { formatCount, isRtl } from '../i18n/index.ts';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { makeStyles, radius, size, space } from './theme.ts';

interface ChoicesProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

type Parts = Record<'group' | 'target' | 'face', StyleProp<ViewStyle>>;

function Radios<Value>({ label, options, value, onChange, group, target, face }: ChoicesProps<Value> & Parts) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={group}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={target}
          >
            <View style={[face, selected && styles.selectedChip]}>
              <Text variant="caption" strong color={selected ? 'onAccent' : 'ink'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** One choice among pills. They scroll sideways from edge to edge or, with `wrap`, wrap inside padded content. */
export function Chips<Value>({ wrap, ...choices }: ChoicesProps<Value> & { wrap?: boolean }) {
  const styles = useStyles();
  const group = [styles.chips, wrap ? styles.wrapped : styles.inset];
  const chips = <Radios {...choices} group={group} target={styles.chipTarget} face={styles.chip} />;
  return wrap ? (
    chips
  ) : (
    <ScrollView {...SIDEWAYS} style={styles.scroller}>
      {chips}
    </ScrollView>
  );
}

/** One of two or three ways to do a thing, in one track. They go one under another when their labels are long. */
export function Segments<Value>(choices: ChoicesProps<Value>) {
  const styles = useStyles();
  const minWidth = `${Math.floor(90 / choices.options.length)}%` as const;
  return <Radios {...choices} group={styles.track} target={[styles.segment, { minWidth }]} face={styles.thumb} />;
}

/** Underlined tabs with optional counts. They share the width, and scroll when they do not fit. */
export function Tabs<Value>({ label, options, value, onChange }: ChoicesProps<Value>) {
  const styles = useStyles();
  const scroller = useRef<ScrollViewInstance>(null);
  const middles = useRef(new Map<Value, number>());
  const [viewWidth, setViewWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const reveal = useCallback(() => {
    const furthest = Math.max(0, contentWidth - viewWidth);
    const fromLeft = Math.min(furthest, Math.max(0, (middles.current.get(value) ?? 0) - viewWidth / 2));
    // A phone counts from the left in every language; a right-to-left browser counts back from the right.
    scroller.current?.scrollTo({ x: isRtl && Platform.OS === 'web' ? fromLeft - furthest : fromLeft });
  }, [value, viewWidth, contentWidth]);
  useEffect(reveal, [reveal]);
  return (
    <ScrollView
      {...SIDEWAYS}
      ref={scroller}
      onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={[styles.scroller, styles.ruled]}
      contentContainerStyle={styles.grow}
    >
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent }) => {
                middles.current.set(option.value, nativeEvent.layout.x + nativeEvent.layout.width / 2);
                if (selected) reveal();
              }}
              style={[styles.tab, selected && styles.selectedTab]}
            >
              <Text strong color={selected ? 'accent' : 'muted'}>
                {option.label}
              </Text>
              {option.count !== undefined && (
                <View style={[styles.count, selected && styles.selectedCount]}>
                  <Text variant="caption" strong color={selected ? 'accent' : 'muted'} align="center">
                    {formatCount(option.count)}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const SIDEWAYS = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
} as const;

const useStyles = makeStyles((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  grow: { flexGrow: 1 },
  chips: { flexDirection: 'row', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.edge },
  chipTarget: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingVertical: space.xs,
    justifyContent: 'center',
  },
  chip: { paddingHorizontal: 14, paddingVertical: 9, borderRadius: radius.pill, backgroundColor: colors.wash },
  selectedChip: { backgroundColor: colors.accent },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: size.target / 2, backgroundColor: colors.wash },
  segment: { flexGrow: 1, maxWidth: '100%', minHeight: size.target, padding: space.xs },
  thumb: { paddingHorizontal: space.sm, paddingVertical: 9, borderRadius: size.target / 2 - space.xs },
  ruled: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.line },
  tabs: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.sm },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.button,
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.accent },
  count: { minWidth: 22, paddingHorizontal: 6, paddingVertical: 2, borderRadius: 11, backgroundColor: colors.wash },
  selectedCount: { backgroundColor: colors.accentTint },
}));
