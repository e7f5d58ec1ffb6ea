import type { IconName } from '@/components/ui/Icon';
import type { ShiftType } from '@/db/schema';
import type { ColorName } from '@/theme/colors';

interface ShiftStyle {
  icon: IconName;
  color: ColorName;
  fill: ColorName;
}

const SHIFT_STYLES: Record<ShiftType, ShiftStyle> = {
  day: { icon: 'sunny', color: 'dayShift', fill: 'dayShiftFill' },
  night: { icon: 'moon', color: 'nightShift', fill: 'nightShiftFill' },
  all: { icon: 'time', color: 'allShift', fill: 'allShiftFill' },
  off: { icon: 'cafe', color: 'offShift', fill: 'offShiftFill' },
};

const UNSET_STYLE: ShiftStyle = { icon: 'calendar-outline', color: 'muted', fill: 'inset' };

export function getShiftStyle(type: ShiftType | null): ShiftStyle {
  return type === null ? UNSET_STYLE : SHIFT_STYLES[type];
}
