import type { IconName } from '@/components/ui/Icon';
import type { EntryKind } from '@/db/schema';
import { t } from '@/i18n';

export const KIND_COLORS = { earning: 'income', expense: 'expense' } as const;

const PRESET_ICONS = {
  transport: 'cube-outline',
  fare: 'people-outline',
  wages: 'briefcase-outline',
  waiting: 'hourglass-outline',
  tips: 'heart-outline',
  bonus: 'gift-outline',
  refund: 'arrow-undo-outline',
  fuel: 'flame-outline',
  tolls: 'trail-sign-outline',
  meals: 'restaurant-outline',
  parking: 'car-outline',
  repairs: 'construct-outline',
  insurance: 'shield-checkmark-outline',
  lodging: 'bed-outline',
  other: 'ellipsis-horizontal',
} satisfies Record<string, IconName>;

/** A preset is stored as its key. A custom category is stored as the driver's own text. */
export type PresetCategory = keyof typeof PRESET_ICONS;

export const PRESET_CATEGORIES: Record<EntryKind, PresetCategory[]> = {
  earning: ['transport', 'fare', 'wages', 'waiting', 'tips', 'bonus', 'refund', 'other'],
  expense: ['fuel', 'tolls', 'meals', 'parking', 'repairs', 'insurance', 'lodging', 'other'],
};

const ALL_PRESETS = Object.keys(PRESET_ICONS) as PresetCategory[];

function findPreset(category: string): PresetCategory | undefined {
  return ALL_PRESETS.find((preset) => preset === category);
}

export function isPresetOfKind(category: string, kind: EntryKind): boolean {
  return PRESET_CATEGORIES[kind].some((preset) => preset === category);
}

export function getCategoryLabel(category: string): string {
  const preset = findPreset(category);
  return preset ? t(`money.categories.${preset}`) : category;
}

export function getCategoryIcon(category: string): IconName {
  const preset = findPreset(category);
  return preset ? PRESET_ICONS[preset] : 'pricetag-outline';
}

/** Returns the preset or earlier custom category that `name` spells in any letter case, or `name`. */
export function resolveCategoryName(name: string, customCategories: string[]): string {
  const matchesName = (category: string): boolean =>
    getCategoryLabel(category).toLowerCase() === name.toLowerCase();
  return [...ALL_PRESETS, ...customCategories].find(matchesName) ?? name;
}
