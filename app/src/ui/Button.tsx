import { ActivityIndicator, StyleSheet } from 'react-native';
import { useOnline } from '../api/index.ts';
import { type Glyph, Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { type ColorName, radius, size, space, useColors } from './theme.ts';

const VARIANTS = {
  filled: { text: 'onAccent', fill: 'accent' },
  tinted: { text: 'accent', fill: 'accentTint' },
  plain: { text: 'accent', fill: null },
  danger: { text: 'negative', fill: 'negativeTint' },
  onHeader: { text: 'header', fill: 'onHeader' },
  onHeaderTinted: { text: 'onHeader', fill: 'headerWash' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName | null }>;

interface Action {
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
  /** The action changes something on the server, so it is disabled while offline. */
  writes?: boolean;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  loading?: boolean;
  /** 44 pt high rather than 52. */
  compact?: boolean;
  /** Shares a wrapping row with its siblings, or takes a line of its own when their labels are long. */
  grow?: boolean;
}

function useDisabled({ disabled = false, writes = false }: Action): boolean {
  const online = useOnline();
  return disabled || (writes && !online);
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'filled', icon, loading = false, compact, grow } = props;
  const colors = useColors();
  const { text, fill } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={useDisabled(props) || loading}
      onPress={() => onPress()}
      style={[styles.button, compact && styles.compact, grow && styles.grow, fill && { backgroundColor: colors[fill] }]}
    >
      {loading ? <ActivityIndicator aria-hidden color={colors[text]} /> : icon && <Icon icon={icon} color={text} />}
      <Text strong color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: Glyph;
  color?: ColorName;
  mirrored?: boolean;
  /** For a toggle, such as a favorite: fills the icon while it is on. */
  selected?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { label, onPress, icon, color, mirrored, selected } = props;
  return (
    <Touchable aria-label={label} disabled={useDisabled(props)} onPress={() => onPress()} style={styles.iconButton}>
      <Icon icon={icon} color={selected ? 'accent' : color} filled={selected} mirrored={mirrored} />
    </Touchable>
  );
}

const centredPill = { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  button: {
    ...centredPill,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.edge,
    paddingVertical: space.sm,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.lg },
  grow: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  label: { flexShrink: 1 },
  iconButton: { ...centredPill, width: size.target, height: size.target },
});
