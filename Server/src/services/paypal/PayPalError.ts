type PayPalErrorOptions = { status?: number; issue?: string; debugId?: string; cause?: unknown };

/** A PayPal request that timed out, was rejected, or returned an unexpected body. */
export class PayPalError extends Error {
  /** The HTTP status; undefined when no response arrived. */
  readonly status: number | undefined;
  /** PayPal's `details[0].issue`, such as `SUBSCRIPTION_STATUS_INVALID`. */
  readonly issue: string | undefined;
  /** The id that PayPal's support asks for. */
  readonly debugId: string | undefined;

  constructor(message: string, { status, issue, debugId, cause }: PayPalErrorOptions = {}) {
    super(message, { cause });
    this.name = 'PayPalError';
    this.status = status;
    this.issue = issue;
    this.debugId = debugId;
  }
}
