import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { Button, IconButton } from '../ui/Button';
import { DialogFrame } from '../ui/DialogFrame';
import { FitText } from '../ui/FitText';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { useControlStyle } from './Field';

export interface PickerProps<Value> {
  label: string;
  value: Value;
  /** The value as shown on the button. */
  text: string;
  hasError?: boolean;
  onChange: (value: Value) => void;
}

type PickerButtonProps = Pick<PickerProps<unknown>, 'label' | 'text' | 'hasError'> & {
  icon: IconName;
  onPress: () => void;
};

export function PickerButton({
  label,
  text,
  icon,
  hasError,
  onPress,
}: PickerButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      style={useControlStyle({ hasError })}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <Icon name={icon} color="accent" />
      <Column fills>
        <FitText>{text}</FitText>
      </Column>
    </Touchable>
  );
}

interface PickerDialogProps {
  title: string;
  /** The icon of the graphical picker, shown on the button that returns to it. */
  icon: IconName;
  isTyping: boolean;
  /** Omit it where only typing is possible. */
  onToggleTyping?: () => void;
  onCancel: () => void;
  /** Omit it where one tap on the picker already confirms. */
  onConfirm?: () => void;
  isConfirmDisabled?: boolean;
  children: ReactNode;
}

/** Holds a picker, with a switch between tapping and typing. */
export function PickerDialog(props: PickerDialogProps): ReactNode {
  const { title, isTyping, onCancel, onConfirm } = props;
  const { t } = useTranslation();
  return (
    <DialogFrame label={title} isWide onDismiss={onCancel}>
      <Row style={styles.header}>
        <Column fills>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        </Column>
        {props.onToggleTyping && (
          <IconButton
            icon={isTyping ? props.icon : 'keypad-outline'}
            color="accent"
            label={isTyping ? t('form.pickInstead') : t('form.typeInstead')}
            onPress={props.onToggleTyping}
          />
        )}
      </Row>
      {props.children}
      <Row style={styles.actions}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          isCompact
          onPress={onCancel}
          style={styles.action}
        />
        {onConfirm && (
          <Button
            label={t('common.done')}
            isCompact
            isDisabled={props.isConfirmDisabled}
            onPress={onConfirm}
            style={styles.action}
          />
        )}
      </Row>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.touchTarget + SPACING.md,
    paddingTop: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  actions: { padding: SPACING.lg },
  action: { flex: 1 },
});
