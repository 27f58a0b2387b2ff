import { randomInt } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';

/** A random loopback address for X-Forwarded-For, so that test clients share no rate limit. */
export function generateClientAddress(): string {
  return `127.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`;
}

/** An HTTP client that resolves for every status and follows no redirect. */
export function createHttpClient(server: { url: string }, token?: string): AxiosInstance {
  return axios.create({
    baseURL: server.url,
    headers: {
      'X-Forwarded-For': generateClientAddress(),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    maxRedirects: 0,
    proxy: false,
    validateStatus: null,
  });
}
