import { Switch as NativeSwitch, View } from 'react-native';

export interface SwitchProps {
  on: boolean;
  trackColor: string;
  thumbColor: string;
}

/** Only a picture of the state: the row round it takes the tap and speaks to the screen reader. */
export function Switch({ on, trackColor, thumbColor }: SwitchProps) {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <NativeSwitch value={on} trackColor={{ true: trackColor, false: trackColor }} thumbColor={thumbColor} />
    </View>
  );
}
