import * as v from 'valibot';

import { ApiError } from '@/api/client';
import { t } from '@/i18n';

import type { Credentials } from './session';

export const AUTH_MODES = ['signIn', 'register'] as const;
export type AuthMode = (typeof AUTH_MODES)[number];

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export function createCredentialsSchema(mode: AuthMode): v.GenericSchema<Credentials, Credentials> {
  const minLength =
    mode === 'register'
      ? {
          limit: MIN_PASSWORD_LENGTH,
          message: t('auth.passwordTooShort', { limit: MIN_PASSWORD_LENGTH }),
        }
      : { limit: 1, message: t('auth.passwordRequired') };
  return v.object({
    email: v.pipe(
      v.string(),
      v.transform((text) => text.normalize('NFKC').replace(/\s/g, '').toLowerCase()),
      v.regex(/^[^@]+@[^@]+\.[^@]+$/, t('auth.emailInvalid')),
    ),
    password: v.pipe(
      v.string(),
      v.minLength(minLength.limit, minLength.message),
      v.maxLength(MAX_PASSWORD_LENGTH, t('auth.passwordTooLong', { limit: MAX_PASSWORD_LENGTH })),
    ),
  });
}

/** Returns the message for a failed request, and the field it concerns, if any. */
export function describeAuthError(error: unknown): {
  field: keyof Credentials | 'root';
  message: string;
} {
  if (!(error instanceof ApiError)) return { field: 'root', message: t('auth.unreachable') };
  switch (error.status) {
    case 401:
      return { field: 'password', message: t('auth.wrongCredentials') };
    case 409:
      return { field: 'email', message: t('auth.emailRegistered') };
    case 422:
      return { field: 'email', message: t('auth.emailInvalid') };
    case 429: {
      const count = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
      return { field: 'root', message: t('auth.tooManyAttempts', { count }) };
    }
    default:
      return { field: 'root', message: t('auth.serverError') };
  }
}
