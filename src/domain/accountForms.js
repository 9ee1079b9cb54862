import { z } from 'zod';

import { LIMITS } from '../constants/limits';

const MAX_EMAIL_LENGTH = 254;

// Deliberately loose, so that international addresses pass; the server has the exact rules.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const MAIL_CODE_PATTERN = new RegExp(`^\\d{${LIMITS.mailCodeLength}}$`);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'accounts.errors.emailRequired')
  .max(MAX_EMAIL_LENGTH, { error: 'accounts.errors.emailInvalid', abort: true })
  .regex(EMAIL_PATTERN, 'accounts.errors.emailInvalid');

const passwordSchema = z.string().max(LIMITS.passwordLength.max, 'accounts.errors.passwordTooLong');

const newPasswordSchema = passwordSchema.min(
  LIMITS.passwordLength.min,
  'accounts.errors.passwordTooShort',
);

const mailCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(MAIL_CODE_PATTERN, 'accounts.errors.codeInvalid');

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'accounts.errors.passwordRequired'),
});

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  resetCode: mailCodeSchema,
  password: newPasswordSchema,
});

export const confirmEmailSchema = z.object({ confirmationCode: mailCodeSchema });

export const profileSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'accounts.errors.nameRequired')
    .max(LIMITS.displayNameLength, 'accounts.errors.nameTooLong'),
});
