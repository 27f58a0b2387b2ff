import { z } from 'zod';

import { userSchema } from '../account/schemas.ts';
import { emailSchema, nameSchema, timeZoneSchema } from '../fields.ts';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 15;

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);
const currentPasswordSchema = passwordSchema.min(1, 'Enter your password.');
const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

/** A pasted code may include spaces or a hyphen. */
const emailCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\D/g, ''))
  .length(EMAIL_CODE_LENGTH, `Enter the ${EMAIL_CODE_LENGTH} digits from the email.`);

export const signUpRequestSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  timeZone: timeZoneSchema,
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const verifyEmailRequestSchema = z.object({ code: emailCodeSchema });

export const resetCodeRequestSchema = z.object({ email: emailSchema });

export const resetPasswordRequestSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  newPassword: newPasswordSchema,
});
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

export const changePasswordRequestSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;

export const emailChangeCodeRequestSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});
export type EmailChangeCodeRequest = z.infer<typeof emailChangeCodeRequestSchema>;

export const changeEmailRequestSchema = z.object({ email: emailSchema, code: emailCodeSchema });
export type ChangeEmailRequest = z.infer<typeof changeEmailRequestSchema>;

export const passwordConfirmationSchema = z.object({ password: currentPasswordSchema });
