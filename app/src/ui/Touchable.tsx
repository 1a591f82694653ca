import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** The base of whatever can be tapped: it has a role, and shows that it is pressed or disabled. */
export function Touchable({ style, ...props }: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, props.disabled && { opacity: 0.45 }]}
    />
  );
}
