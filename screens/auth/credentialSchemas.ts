import type { TFunction } from 'i18next';
import * as v from 'valibot';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const RESET_CODE_LENGTH = 8;
/** Catches typing mistakes only. The server decides whether an address is valid. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

type TextSchema = v.GenericSchema<string>;

/** Folds full-width characters, the Japanese full stop, letter case and surrounding spaces. */
export function createEmailSchema(t: TFunction): TextSchema {
  return v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.transform((text) => text.replaceAll('。', '.')),
    v.trim(),
    v.toLowerCase(),
    v.nonEmpty(t('auth.errors.emailEmpty')),
    v.regex(EMAIL_PATTERN, t('auth.errors.emailMalformed')),
  );
}

export function createPasswordSchema(t: TFunction): TextSchema {
  return v.pipe(
    v.string(),
    v.nonEmpty(t('auth.errors.passwordEmpty')),
    v.check(
      (password) => getPasswordLength(password) <= MAX_PASSWORD_LENGTH,
      t('auth.errors.passwordTooLong', { max: MAX_PASSWORD_LENGTH }),
    ),
  );
}

export function createNewPasswordSchema(t: TFunction): TextSchema {
  return v.pipe(
    v.string(),
    v.check(
      (password) => getPasswordLength(password) >= MIN_PASSWORD_LENGTH,
      t('auth.errors.passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
    ),
    createPasswordSchema(t),
  );
}

/** Folds full-width digits, and drops spaces and hyphens. */
export function createResetCodeSchema(t: TFunction): TextSchema {
  return v.pipe(
    v.string(),
    v.normalize('NFKC'),
    v.transform((text) => text.replace(/\D/g, '')),
    v.length(RESET_CODE_LENGTH, t('auth.errors.codeMalformed', { length: RESET_CODE_LENGTH })),
  );
}

/** Counts code points after NFKC, as the server does. */
function getPasswordLength(password: string): number {
  return [...password.normalize('NFKC')].length;
}
