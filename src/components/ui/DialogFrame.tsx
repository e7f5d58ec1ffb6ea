import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';

import { useTheme } from '@/theme/theme-context';
import { RADII } from '@/theme/tokens';

const MAX_WIDTH = 360;

interface DialogFrameProps {
  label: string;
  role?: 'dialog' | 'alertdialog';
  /** Narrows the side margins, for a picker that needs the width on a small phone. */
  isWide?: boolean;
  onDismiss: () => void;
  /** Rendered at the app's root, outside the account's and the navigator's contexts. */
  children: ReactNode;
}

export function DialogFrame({
  label,
  role = 'dialog',
  isWide,
  onDismiss,
  children,
}: DialogFrameProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="height" style={styles.fill}>
        <Dialog
          visible
          onDismiss={onDismiss}
          style={[styles.dialog, isWide && styles.wide, { borderColor: colors.border }]}
        >
          <ScrollView
            role={role}
            aria-label={label}
            keyboardShouldPersistTaps="handled"
            style={styles.scrollView}
          >
            {children}
          </ScrollView>
        </Dialog>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    width: '88%',
    maxWidth: MAX_WIDTH,
    maxHeight: '94%',
    marginHorizontal: 0,
    alignSelf: 'center',
    borderRadius: RADII.sheet,
    borderWidth: 1,
  },
  wide: { width: '97%' },
  // Paper gives a dialog's first child a top margin, which the content's padding replaces.
  scrollView: { marginTop: 0 },
});
