import type { ServerContext } from '../../context.ts';
import { RequestError } from '../../http/RequestError.ts';
import { PayPalError } from '../../services/paypal/PayPalError.ts';

export function logPayPalError({ logger }: ServerContext, err: PayPalError): void {
  const { status, issue, debugId } = err;
  logger.warn({ err, status, issue, debugId }, 'PayPal request failed');
}

/** Awaits `operation`, and rethrows a PayPalError as PAYPAL_UNAVAILABLE. */
export async function mapPayPalErrors<Result>(
  context: ServerContext,
  operation: Promise<Result>,
  userMessage?: string,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (!(error instanceof PayPalError)) throw error;
    logPayPalError(context, error);
    throw new RequestError('PAYPAL_UNAVAILABLE', userMessage);
  }
}
