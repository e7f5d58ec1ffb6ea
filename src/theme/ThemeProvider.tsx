import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StatusBar } from 'expo-status-bar';
import { type ComponentProps, type ReactNode, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '@/services/services-context';

import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { createPaperTheme } from './library-themes';
import { type Appearance, storedAppearance, ThemeContext } from './theme-context';

/** Paper's default icon is announced to screen readers as an image without a name. */
const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons
      name={name as keyof typeof MaterialCommunityIcons.glyphMap}
      color={color}
      size={size}
      aria-hidden
    />
  ),
};

interface ThemeProviderProps {
  initialAppearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ initialAppearance, children }: ThemeProviderProps): ReactNode {
  const { storage } = useServices();
  const systemScheme = useColorScheme();
  const [appearance, setAppearance] = useState(initialAppearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);
  const theme = useMemo(
    () => ({
      colors,
      isDark,
      appearance,
      setAppearance: (newAppearance: Appearance) => {
        setAppearance(newAppearance);
        return storedAppearance.save(storage, newAppearance);
      },
    }),
    [appearance, colors, isDark, storage],
  );

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
