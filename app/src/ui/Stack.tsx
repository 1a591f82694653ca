import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from './theme.ts';

interface StackProps extends ViewProps {
  /** Side by side and centred, rather than one under another. */
  row?: boolean;
  gap?: keyof typeof space;
  padding?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

/** Lays children out on the spacing grid. */
export function Stack({ row, gap, padding, grow, wrap, align, justify, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    flexDirection: row ? 'row' : 'column',
    alignItems: align ?? (row ? 'center' : 'stretch'),
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    gap: gap && space[gap],
    padding: padding && space[padding],
  };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}
