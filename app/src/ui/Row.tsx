import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { type ColorName, space } from './theme.ts';

/** Rows keep 16 pt from a sheet's edge, and the screen's 20 in a list that runs edge to edge. */
export const RowInset = createContext<number>(space.lg);

export interface RowProps {
  title: string;
  /** Text is shown as a muted caption. */
  subtitle?: ReactNode;
  icon?: Glyph;
  /** A picture or mark in place of the icon. */
  leading?: ReactNode;
  /** Text, or an amount, pill or control. */
  trailing?: ReactNode;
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
  const { title, subtitle, icon, leading, trailing, color, strong, titleLines, onPress, chevron = true } = props;
  const style = [styles.row, { paddingHorizontal: use(RowInset) }];
  const content = (
    <>
      {icon ? <Icon icon={icon} color={color ?? 'accent'} /> : leading}
      <View style={styles.words}>
        <Text color={color} strong={strong} numberOfLines={titleLines}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing !== undefined && (
        <View style={styles.trailing}>
          {typeof trailing === 'string' ? (
            <Text color="muted" align="end">
              {trailing}
            </Text>
          ) : (
            trailing
          )}
        </View>
      )}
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
  words: { flex: 1, gap: 2 },
  trailing: { maxWidth: '55%', alignItems: 'flex-end', gap: space.xs },
});
