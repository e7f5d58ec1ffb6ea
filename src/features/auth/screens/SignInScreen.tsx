import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSingleFlight } from '@/components/ui/use-single-flight';
import { SIZES, SPACING } from '@/theme/tokens';

import { AppMark } from '../components/AppMark';
import {
  AUTH_MODES,
  type AuthMode,
  createCredentialsSchema,
  describeAuthError,
} from '../credentials';
import type { Credentials } from '../session';
import { useSession, useSessionState } from '../session-context';

/** Keeps the password field and the button below it above the keyboard. */
const KEYBOARD_CLEARANCE = SIZES.control * 3;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { account, wasAccountDeleted } = useSessionState();
  const [mode, setMode] = useState<AuthMode>('signIn');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [runAction, isSubmitting] = useSingleFlight();
  const form = useForm({
    resolver: standardSchemaResolver(createCredentialsSchema(mode)),
    defaultValues: { email: account?.user.email ?? '', password: '' },
  });
  const requestError = form.formState.errors.root?.message;
  const isRegistering = mode === 'register';

  async function authenticate(credentials: Credentials): Promise<void> {
    try {
      await session[mode](credentials);
    } catch (error) {
      const { field, message } = describeAuthError(error);
      form.setError(field, { message });
    }
  }

  const submitForm = (): void => void runAction(form.handleSubmit(authenticate));

  return (
    <Screen hasOwnScrollView>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <Column gap="lg" style={styles.content}>
          <AppMark />
          <Column gap="xs" style={styles.introduction}>
            <AppText variant="brand" role="heading">
              {t('auth.appName')}
            </AppText>
            <AppText variant="lead" color="muted">
              {t('auth.tagline')}
            </AppText>
          </Column>
          {account?.isExpired && <Banner tone="info" message={t('auth.sessionExpired')} />}
          {wasAccountDeleted && <Banner tone="info" message={t('auth.accountDeleted')} />}
          <SegmentedControl
            label={t('auth.mode')}
            values={AUTH_MODES}
            selectedValue={mode}
            getValueLabel={(value) => t(`auth.modes.${value}`)}
            onChange={(value) => {
              setMode(value);
              form.clearErrors();
            }}
          />
          <TextField
            control={form.control}
            name="email"
            label={t('auth.email')}
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <TextField
            control={form.control}
            name="password"
            label={t('auth.password')}
            hint={isRegistering ? t('auth.passwordHint') : undefined}
            icon="lock-closed-outline"
            secureTextEntry={!isPasswordVisible}
            autoComplete={isRegistering ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={submitForm}
            trailing={
              <View style={styles.visibilityButton}>
                <IconButton
                  icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                  color="muted"
                  label={isPasswordVisible ? t('auth.hidePassword') : t('auth.showPassword')}
                  onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                />
              </View>
            }
          />
          {requestError !== undefined && <Banner tone="error" message={requestError} />}
          <Button label={t(`auth.modes.${mode}`)} isLoading={isSubmitting} onPress={submitForm} />
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl * 2 },
  introduction: { marginTop: SPACING.sm, marginBottom: SPACING.md },
  visibilityButton: { marginRight: -SPACING.md },
});
