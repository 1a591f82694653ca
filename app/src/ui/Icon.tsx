import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { isRtl } from '../i18n/index.ts';
import { type ColorName, radius, size as sizes, TONES, type Tone, useColors } from './theme.ts';

export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  color?: ColorName;
  size?: number;
  /** For arrows, which point the other way in right-to-left languages. */
  mirrored?: boolean;
  filled?: boolean;
}

export function Icon({ icon: Drawing, color = 'ink', size = sizes.icon, mirrored, filled }: IconProps) {
  const ink = useColors()[color];
  return (
    <View aria-hidden style={mirrored && isRtl && { transform: [{ scaleX: -1 }] }}>
      <Drawing color={ink} fill={filled ? ink : 'none'} size={size} strokeWidth={1.75} />
    </View>
  );
}

/** An icon on a tinted disc. */
export function IconBadge({ icon, tone = 'accent', size = 40 }: { icon: Glyph; tone?: Tone; size?: number }) {
  const backgroundColor = useColors()[TONES[tone].tint];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Icon icon={icon} color={TONES[tone].strong} size={Math.round(size / 2)} />
    </View>
  );
}
