import { act, waitFor } from '@testing-library/react-native';

import { tagReservationSchema } from '@tapsake/data/tags/schemas';
import { buildTagUrl } from '@tapsake/data/tags/tagUrl';
import { SimulatedTag } from '@tapsake/dev/fakes/nfc/SimulatedTag';

import type { AppHarness } from './setUpApp';

/** Waits until the app asks for a tag, then presents `tag`. */
export async function tapTag({ services: { nfc } }: AppHarness, tag = new SimulatedTag()) {
  await waitFor(() => expect(nfc.isWaitingForTag).toBe(true));
  await act(() => nfc.tapTag(tag));
  return tag;
}

/** Makes every reservation succeed with `code`, and returns the URL to be written. */
export function stubReservation({ api }: AppHarness, code = 'ABCDEFGH2345'): string {
  const body = { code, url: buildTagUrl(api.url, code) };
  api.setResponse('POST', '/api/tags', { schema: tagReservationSchema, body });
  return body.url;
}
