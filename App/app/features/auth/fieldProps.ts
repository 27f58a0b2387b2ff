import { EMAIL_CODE_LENGTH, MIN_PASSWORD_LENGTH } from '@tapsake/data/auth/schemas';

import type { FieldRowProps } from '@app/components/FieldRow';

export const NAME_FIELD_PROPS: FieldRowProps = {
  label: 'Name',
  placeholder: 'Your name',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
};

export const EMAIL_FIELD_PROPS: FieldRowProps = {
  label: 'Email',
  placeholder: 'name@example.com',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const LOGIN_EMAIL_FIELD_PROPS: FieldRowProps = {
  ...EMAIL_FIELD_PROPS,
  // iOS saves and fills a password only with a field of this type.
  textContentType: 'username',
};

/** For another person's address, which the system must not fill with the user's own. */
export const RECIPIENT_EMAIL_FIELD_PROPS: FieldRowProps = {
  ...EMAIL_FIELD_PROPS,
  autoComplete: 'off',
  textContentType: 'none',
};

export const NEW_EMAIL_FIELD_PROPS: FieldRowProps = {
  ...EMAIL_FIELD_PROPS,
  label: 'New email',
  // iOS would fill a `username` field with the old address when it fills the password.
  textContentType: 'emailAddress',
};

export const PASSWORD_FIELD_PROPS: FieldRowProps = {
  label: 'Password',
  placeholder: 'Your password',
  secureTextEntry: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const NEW_PASSWORD_FIELD_PROPS: FieldRowProps = {
  ...PASSWORD_FIELD_PROPS,
  label: 'New password',
  placeholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
  autoComplete: 'new-password',
};

export const CODE_FIELD_PROPS: FieldRowProps = {
  label: 'Code',
  placeholder: `${EMAIL_CODE_LENGTH} digits`,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
};
