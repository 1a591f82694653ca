import type { ItemOf } from '@reseller/core/api';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { Glyph, Tone } from '../../ui/index.ts';

export type TopUp = ItemOf<'GET /top-ups'>;

export const STATUS_LOOKS: Record<TopUp['status'], { tone: Tone; icon: Glyph }> = {
  pending: { tone: 'warning', icon: Clock },
  approved: { tone: 'positive', icon: Check },
  paid: { tone: 'positive', icon: Check },
  rejected: { tone: 'negative', icon: X },
  failed: { tone: 'negative', icon: X },
};
