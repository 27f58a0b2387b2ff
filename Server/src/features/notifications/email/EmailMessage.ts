import { z } from 'zod';

/** Every value is plain text. The layout escapes it and shows the parts in this order. */
export const emailMessageSchema = z.object({
  to: z.string(),
  subject: z.string(),
  /** Defaults to `subject`. */
  heading: z.string().optional(),
  /** Text that a user wrote. Its line breaks are kept. */
  quote: z.string().optional(),
  paragraphs: z.array(z.string()),
  code: z.string().optional(),
  button: z.object({ label: z.string(), url: z.url() }).optional(),
  /** Says why the recipient gets this email. */
  footer: z.string().optional(),
  /** Mail clients also POST to this URL for one-click unsubscription (RFC 8058). */
  unsubscribeUrl: z.url().optional(),
});
export type EmailMessage = z.infer<typeof emailMessageSchema>;
