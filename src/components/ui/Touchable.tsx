import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable surface with the platform's press feedback, clipped to its corners. */
export function Touchable({ children, ...touchableProps }: TouchableProps): ReactNode {
  return (
    <TouchableRipple role="button" borderless {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
