import { ZodError } from 'zod';

import type { ServerContext } from '../context.ts';
import { convertToRequestError } from '../http/errorHandler.ts';

interface FormRejection {
  status: number;
  /** Messages by field name. The key `form` holds one that belongs to no field. */
  errors: Record<string, string>;
}

export function describeFormError(
  { logger }: ServerContext,
  error: unknown,
  visibleFieldNames: string[] = [],
): FormRejection {
  if (error instanceof ZodError) {
    const entries = error.issues.map(({ path, message }) => {
      const fieldName = visibleFieldNames.find((name) => name === path[0]);
      return [fieldName ?? 'form', message] as const;
    });
    return { status: 400, errors: Object.fromEntries(entries) };
  }
  const { status, message } = convertToRequestError(error, logger);
  return { status, errors: { form: message } };
}
