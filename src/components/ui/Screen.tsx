import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { Button } from './Button';

/** The padding and gap of a screen's scrolling content. */
export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.lg,
} satisfies ViewStyle;

/** The same for a virtualized list under a floating button. Its rows bring their own spacing. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.xs,
  paddingBottom: SIZES.floatingButtonClearance,
} satisfies ViewStyle;

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  floatingAction?: { label: string; accessibleName?: string; onPress: () => void };
  /** Set this when `children` is a list or another scroll view. */
  hasOwnScrollView?: boolean;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactNode {
  const { header, footer, floatingAction, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar || footer ? 0 : insets.bottom;
  const paddingBottom = bottomInset + (floatingAction ? SIZES.floatingButtonClearance : SPACING.lg);

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: Math.max(insets.top, SPACING.md) },
      ]}
    >
      {header}
      <View style={styles.fill}>
        {props.hasOwnScrollView ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[SCREEN_CONTENT_STYLE, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        )}
        {floatingAction && (
          <Button
            {...floatingAction}
            icon="add"
            style={[
              styles.floatingButton,
              { bottom: bottomInset + SPACING.lg, boxShadow: `0 4px 14px ${colors.shadow}` },
            ]}
          />
        )}
      </View>
      {footer}
    </View>
  );
}

/** The bar at the bottom of a stack screen that holds its main action. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: SPACING.md + insets.bottom,
  };
  return <View style={[styles.footer, footerStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    minHeight: SIZES.control + SPACING.xs,
    paddingRight: SPACING.xl,
    borderRadius: RADII.card,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
