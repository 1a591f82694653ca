import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon.tsx';
import { useIsCramped } from './large-text.ts';
import { Spread } from './Spread.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { useTextScale } from './text-scale';
import { type ColorName, space } from './theme.ts';

/** Rows keep 16 pt from a sheet's edge, and the screen's 20 in a list that runs edge to edge. */
export const RowInset = createContext<number>(space.lg);

/** Above this text size an icon gives its room to the words. */
const LARGEST_SCALE_WITH_ICON = 1.6;

export interface RowProps {
  title: string;
  /** Text is shown as a muted caption. */
  subtitle?: ReactNode;
  icon?: Glyph;
  /** A picture or mark in place of the icon. */
  leading?: ReactNode;
  /** The row's value: text, or amounts and pills. It moves under the words when it has no room beside them. */
  trailing?: ReactNode;
  /** Something small that stays at the end, such as a switch or a count. */
  accessory?: ReactNode;
  color?: ColorName;
  strong?: boolean;
  titleLines?: number;
  onPress?: () => unknown;
  onLongPress?: () => void;
  /** A row that can be pressed has a chevron unless this is false. */
  chevron?: boolean;
  disabled?: boolean;
}

export function Row(props: RowProps) {
  const { title, subtitle, icon, leading, trailing, accessory, color, strong, onPress, chevron = true } = props;
  const style = [styles.row, { paddingHorizontal: use(RowInset) }];
  const isCramped = useIsCramped();
  const hasRoomForIcon = useTextScale() <= LARGEST_SCALE_WITH_ICON;
  const figures = typeof trailing === 'string' ? null : trailing;
  const name = (
    <Text color={color} strong={strong} numberOfLines={props.titleLines}>
      {title}
    </Text>
  );
  const content = (
    <>
      {icon && hasRoomForIcon && <Icon icon={icon} color={color ?? 'accent'} />}
      {leading && <View style={styles.leading}>{leading}</View>}
      <View style={styles.words}>
        {typeof trailing === 'string' ? (
          <Spread>
            {name}
            <Text color="muted">{trailing}</Text>
          </Spread>
        ) : (
          name
        )}
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {figures && isCramped && <Spread>{figures}</Spread>}
      </View>
      {figures && !isCramped && <View style={styles.trailing}>{figures}</View>}
      {accessory}
      {onPress && chevron && <Icon icon={ChevronRight} color="muted" size={18} mirrored />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} onLongPress={props.onLongPress} disabled={props.disabled} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 52, paddingVertical: space.md },
  leading: { alignSelf: 'flex-start' },
  words: { flex: 1, gap: 2 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: space.xs },
});
