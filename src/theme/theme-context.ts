import { createRequiredContext } from '@/lib/required-context';
import { defineStoredValue } from '@/services/stored-value';

import type { Colors } from './colors';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const storedAppearance = defineStoredValue<Appearance>('appearance');

interface AppTheme {
  colors: Colors;
  isDark: boolean;
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => Promise<void>;
}

export const [ThemeContext, useTheme] = createRequiredContext<AppTheme>('useTheme');
