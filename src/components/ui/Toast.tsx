import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { createRequiredContext } from '@/lib/required-context';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

const [ToastContext, useToast] = createRequiredContext<(message: string) => void>('useToast');
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<string | null>(null);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Snackbar
          visible
          onDismiss={() => setMessage(null)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          <AppText role="alert" color="background">
            {message}
          </AppText>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and a screen's footer.
  wrapper: { bottom: SIZES.control + SPACING.xl, paddingHorizontal: SPACING.sm },
  snackbar: { borderRadius: RADII.control },
});
