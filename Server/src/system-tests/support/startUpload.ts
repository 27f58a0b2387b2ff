import { PassThrough } from 'node:stream';

import type { UserFixture } from '@tapsake/dev/testing/userFixtures';

/** Starts a photo upload without a Content-Length. The caller writes the file's bytes to `body`. */
export function startUpload({ client }: UserFixture, item: { id: string }) {
  const abortController = new AbortController();
  const body = new PassThrough();
  body.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n',
  );
  body.write(Buffer.alloc(100_000));
  const response = client.put(`/api/items/${item.id}/photo`, body, {
    headers: { 'Content-Type': 'multipart/form-data; boundary=boundary' },
    signal: abortController.signal,
  });
  return { body, response, abortUpload: () => abortController.abort() };
}
