import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/theme/tokens';

import { Button } from '../ui/Button';
import { useConfirm } from '../ui/ConfirmDialog';
import { playSuccessHaptic } from '../ui/haptics';
import { StackHeader } from '../ui/headers';
import { Column } from '../ui/layout';
import { Screen, SCREEN_CONTENT_STYLE, ScreenFooter } from '../ui/Screen';
import { useSingleFlight } from '../ui/use-single-flight';
import { FieldError } from './Field';

/** The space that the focused field keeps above the keyboard: the footer and one line of error. */
const KEYBOARD_CLEARANCE = SIZES.control * 2 + SPACING.xl;

/** The form closes when this resolves, unless the result is false. A rejection keeps it open. */
type FormAction = () => Promise<boolean | void>;

interface FormScreenProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  title: string;
  saveLabel: string;
  onSave: (values: Output) => ReturnType<FormAction>;
  /** A button below the fields, such as Delete. */
  destructiveAction?: { label: string; run: FormAction };
  /** Replaces going back after a completed save or deletion. */
  onComplete?: () => void;
  children: ReactNode;
}

/** A form that saves once on a double tap, reports a failed save and asks before discarding. */
export function FormScreen<Input extends FieldValues, Output>(
  props: FormScreenProps<Input, Output>,
): ReactNode {
  const { form, destructiveAction } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const insets = useSafeAreaInsets();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [runAction] = useSingleFlight();
  const [hasFailed, setHasFailed] = useState(false);
  const isCompleteRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isCompleteRef.current ||
      (await confirm({
        title: t('form.discardTitle'),
        message: t('form.discardMessage'),
        choices: [{ value: true, label: t('form.discard'), variant: 'destructive' }],
        cancelLabel: t('form.keepEditing'),
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  async function completeForm(action: FormAction): Promise<void> {
    // The screen still receives taps during its closing animation.
    if (isCompleteRef.current) return;
    setHasFailed(false);
    try {
      isCompleteRef.current = (await action()) !== false;
    } catch {
      setHasFailed(true);
    }
    if (!isCompleteRef.current) return;
    playSuccessHaptic();
    (props.onComplete ?? navigation.goBack)();
  }

  function saveForm(): Promise<void> {
    return form.handleSubmit((values) => completeForm(() => props.onSave(values)))();
  }

  const footer = (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ScreenFooter>
        {hasFailed && <FieldError message={t('common.saveFailed')} />}
        {Object.keys(errors).length > 0 && <FieldError message={t('form.hasErrors')} />}
        <Button label={props.saveLabel} onPress={() => void runAction(saveForm)} />
      </ScreenFooter>
    </KeyboardStickyView>
  );

  return (
    <Screen hasOwnScrollView footer={footer} header={<StackHeader title={props.title} isForm />}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        <Column style={[SCREEN_CONTENT_STYLE, { gap: SPACING.lg }]}>
          {props.children}
          {destructiveAction && (
            <Button
              label={destructiveAction.label}
              variant="destructive"
              onPress={() => void runAction(() => completeForm(destructiveAction.run))}
            />
          )}
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
