import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';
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

/** One choice among pills. They scroll sideways from edge to edge or, with `wrap`, wrap inside padded content. */
export function Chips<Value>({ label, options, value, onChange, wrap }: ChoicesProps<Value> & { wrap?: boolean }) {
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wrap ? styles.wrapped : styles.inset]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.chipTarget}
          >
            <View style={[styles.chip, selected && styles.selectedChip]}>
              <Text variant="caption" strong color={selected ? 'onAccent' : 'ink'} align="center">
                {option.count === undefined ? option.label : `${option.label}  ${formatCount(option.count)}`}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return wrap ? (
    group
  ) : (
    <ScrollView {...SIDEWAYS} style={styles.scroller}>
      {group}
    </ScrollView>
  );
}

/** Underlined tabs with optional counts. They share the width, and scroll when they do not fit. */
export function Tabs<Value>({ label, options, value, onChange }: ChoicesProps<Value>) {
  const styles = useStyles();
  const scroller = useRef<ScrollViewInstance>(null);
  const starts = useRef(new Map<Value, number>());
  const reveal = useCallback(() => {
    // Layout positions count from the left, which right-to-left scrolling does not.
    if (!isRtl) scroller.current?.scrollTo({ x: Math.max(0, (starts.current.get(value) ?? 0) - 2 * size.target) });
  }, [value]);
  useEffect(reveal, [reveal]);
  return (
    <ScrollView
      {...SIDEWAYS}
      ref={scroller}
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
                starts.current.set(option.value, nativeEvent.layout.x);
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
  chipTarget: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  chip: { paddingHorizontal: 14, paddingVertical: 9, borderRadius: radius.pill, backgroundColor: colors.wash },
  selectedChip: { backgroundColor: colors.accent },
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
