import { fireEvent, screen } from '@testing-library/react-native';

import { ERROR_DEFINITIONS, type ErrorCode } from '@tapsake/data/errors';

export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** The stub response for `code`, with its real status and default message. */
export function buildErrorResponse(code: ErrorCode) {
  const { status, message } = ERROR_DEFINITIONS[code];
  return { status, error: { code, message } };
}
