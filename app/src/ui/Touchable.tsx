import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Not dimmed while disabled, for content that explains why it is. */
  staysClear?: boolean;
}

/** The base of whatever can be tapped: it has a role, and shows that it is pressed or disabled. */
export function Touchable({ style, staysClear, ...props }: TouchableProps) {
  const dimmed = props.disabled && !staysClear;
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, dimmed && { opacity: 0.45 }]}
    />
  );
}
