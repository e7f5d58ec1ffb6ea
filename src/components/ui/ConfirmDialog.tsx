import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { createRequiredContext } from '@/lib/required-context';
import { SIZES, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { DialogFrame } from './DialogFrame';
import { type IconName, IconTile } from './Icon';
import { Column } from './layout';

interface ConfirmOptions<Choice> {
  title: string;
  message: string;
  icon?: IconName;
  choices: { value: Choice; label: string; variant?: ButtonVariant }[];
  /** The label of the button that dismisses the dialog. Defaults to "Cancel". */
  cancelLabel?: string;
}

/** Shows a dialog. Resolves with the chosen value, or with null if the dialog is dismissed. */
type Confirm = <const Choice>(options: ConfirmOptions<Choice>) => Promise<Choice | null>;

const [ConfirmContext, useConfirm] = createRequiredContext<Confirm>('useConfirm');
export { useConfirm };

interface ConfirmRequest extends ConfirmOptions<unknown> {
  resolve: (choice: unknown) => void;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setRequest((previousRequest) => {
        previousRequest?.resolve(null);
        return { ...options, resolve: resolve as ConfirmRequest['resolve'] };
      });
    });
  }, []);

  function closeDialog(choice: unknown): void {
    setRequest(null);
    request?.resolve(choice);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request} onClose={closeDialog} />}
    </ConfirmContext>
  );
}

export function ConfirmDialog<const Choice>(
  props: ConfirmOptions<Choice> & { onClose: (choice: Choice | null) => void },
): ReactNode {
  const { title, message, icon, choices, onClose } = props;
  const { t } = useTranslation();
  return (
    <DialogFrame label={title} role="alertdialog" onDismiss={() => onClose(null)}>
      <Column gap="sm" style={styles.content}>
        {icon && <IconTile name={icon} size={SIZES.control} />}
        <AppText variant="metric" role="heading">
          {title}
        </AppText>
        <AppText color="muted" style={styles.message}>
          {message}
        </AppText>
        {choices.map(({ value, label, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => onClose(value)} />
        ))}
        <Button
          label={props.cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={() => onClose(null)}
        />
      </Column>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
});
