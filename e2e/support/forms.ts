import { FIXTURE_PASSWORD } from '@tapsake/dev/testing/userFixtures';

import type { Phone } from './Phone.ts';

/** Fills the fields of the current screen. Each key is a whole label. */
export async function fillFields(
  phone: Phone,
  textsByLabel: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await phone.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }
}

export async function submitSignInForm(phone: Phone, user: { email: string }): Promise<void> {
  await fillFields(phone, { Email: user.email, Password: FIXTURE_PASSWORD });
  await phone.getButton('Sign in').click();
}

/** Starts from the Organization tab. */
export async function sendInvitation(phone: Phone, email: string): Promise<void> {
  await phone.getButton(/^Members/).click();
  await phone.getButton('Invite').click();
  await fillFields(phone, { Email: email });
  await phone.getButton('Send').click();
}
