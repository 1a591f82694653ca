import { StyleSheet, View } from 'react-native';
import type { SwitchProps } from './Switch.tsx';

/** Drawn by hand, because react-native-web's switch is a second input inside the row. */
export function Switch({ on, trackColor, thumbColor }: SwitchProps) {
  return (
    <View style={[styles.track, { backgroundColor: trackColor, alignItems: on ? 'flex-end' : 'flex-start' }]}>
      <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
