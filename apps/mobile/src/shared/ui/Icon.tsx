import Ionicons from '@expo/vector-icons/Ionicons';
import type { Tone } from '@port-tally/tokens';
import type { ReactNode } from 'react';
import { type Ink, useInk } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Each tone has its own shape, so a status never rests on colour alone. */
export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'ellipse-outline',
  done: 'checkmark-circle',
  waiting: 'time',
  warning: 'warning',
  fault: 'alert-circle',
};

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** A token's value, for an icon on a filled control. */
  colour?: string;
}

/** Hidden from screen readers: the word beside it, or its control's label, carries the meaning. */
export function Icon({ name, size = 24, ink = 'main', colour }: IconProps): ReactNode {
  const inkColour = useInk(ink);
  return <Ionicons name={name} size={size} color={colour ?? inkColour} aria-hidden />;
}
