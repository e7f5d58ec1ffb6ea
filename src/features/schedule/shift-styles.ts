import type { IconName } from '@/components/ui/Icon';
import type { ShiftType } from '@/db/schema';
import type { ColorName } from '@/theme/colors';

interface ShiftStyle {
  icon: IconName;
  color: ColorName;
  fill: ColorName;
  /** Outlines a tile on a card, where the dark theme's "off" fill would not show. */
  border: ColorName;
}

const SHIFT_STYLES: Record<ShiftType, ShiftStyle> = {
  day: { icon: 'sunny', color: 'dayShift', fill: 'dayShiftFill', border: 'dayShiftFill' },
  night: { icon: 'moon', color: 'nightShift', fill: 'nightShiftFill', border: 'nightShiftFill' },
  all: { icon: 'time', color: 'allShift', fill: 'allShiftFill', border: 'allShiftFill' },
  off: { icon: 'cafe', color: 'offShift', fill: 'offShiftFill', border: 'inset' },
};

const UNSET_STYLE: ShiftStyle = {
  icon: 'calendar-outline',
  color: 'muted',
  fill: 'inset',
  border: 'inset',
};

export function getShiftStyle(type: ShiftType | null): ShiftStyle {
  return type === null ? UNSET_STYLE : SHIFT_STYLES[type];
}
