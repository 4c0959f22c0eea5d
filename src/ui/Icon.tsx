import Ionicons from '@expo/vector-icons/Ionicons';

import type { Tone } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
};

/** Decorative: hidden from screen readers, so the enclosing control carries the label. */
export function Icon({ name, size = 20, tone = 'neutral', color }: Props) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={color ?? palette[tone].text} aria-hidden />;
}
