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
