import type { Phone } from './Phone.ts';

/** Opens the Inbox row whose title is `title`. */
export async function openThread(phone: Phone, title: string): Promise<void> {
  await phone.openTab('Inbox');
  await phone.getButton(new RegExp(`^${title} · `)).click();
}

export async function blockOpenThread(phone: Phone): Promise<void> {
  await phone.getButton('Conversation options').click();
  await phone.getButton('Block').click();
  await phone.page
    .getByTestId('confirmation-dialog')
    .getByRole('button', { name: 'Block' })
    .click();
  await phone.getText('You blocked this conversation.').waitFor();
}

export function getComposer(phone: Phone) {
  return phone.page.getByRole('textbox', { name: 'Message' });
}
