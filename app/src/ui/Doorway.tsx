import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import MARK from './mark.json';
import { Screen } from './Screen.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme.ts';

interface DoorwayProps {
  title: string;
  text: string;
  children: ReactNode;
}

/** The frame of the screens that stand before the app: its mark and a greeting on a tall band. */
export function Doorway({ title, text, children }: DoorwayProps) {
  const { onHeader } = useColors();
  const band = (
    <Stack gap="sm" style={{ paddingTop: 36, paddingBottom: 12 }}>
      <Svg aria-hidden width={64} height={64} viewBox={MARK.viewBox} style={{ marginBottom: 16 }}>
        {MARK.faces.map(({ path, opacity }) => (
          <Path key={path} d={path} fill={onHeader} opacity={opacity} />
        ))}
      </Svg>
      <Text role="heading" variant="display" color="onHeader" maxFontSizeMultiplier={1}>
        {title}
      </Text>
      <Text color="onHeaderMuted">{text}</Text>
    </Stack>
  );
  return (
    <Screen variant="band" band={band}>
      {children}
    </Screen>
  );
}
