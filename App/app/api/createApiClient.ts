import axios, { type AxiosRequestConfig } from 'axios';

import { ERROR_DEFINITIONS } from '@tapsake/data/errors';

import type { AppServices } from '@app/services/AppServices';
import type { DownloadRequest, LocalFile, UploadRequest } from '@app/services/FileService';
import type { RemoteSource } from '@app/services/NativeViews';

import { createNetworkError, createResponseError } from './ApiError';

const REQUEST_TIMEOUT_MS = 30_000;

interface ApiClientOptions {
  services: AppServices;
  /** A session token or a finder token. */
  token: string | null;
  onUnauthenticated?: () => void;
}

function throwNetworkError(cause: unknown): never {
  throw createNetworkError(cause);
}

function parseJsonBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A download's error body is in a file, so the error is derived from the status alone. */
function buildErrorBody(status: number) {
  const [code, definition] =
    Object.entries(ERROR_DEFINITIONS).find(([, error]) => error.status === status) ?? [];
  return { error: { code, message: definition?.message } };
}

/** Every method takes a path from the server's root and rejects with an ApiError. */
export function createApiClient({
  services: { serverUrl, files },
  token,
  onUnauthenticated,
}: ApiClientOptions) {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const http = axios.create({
    baseURL: serverUrl,
    headers,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  function checkStatus(status: number, body: unknown): void {
    if (status >= 200 && status < 300) return;
    const error = createResponseError(status, body);
    if (status === 401 && error.code !== 'INVALID_CREDENTIALS') onUnauthenticated?.();
    throw error;
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const response = await http.request<Body>(config).catch(throwNetworkError);
    checkStatus(response.status, response.data);
    return response.data;
  }

  return {
    get: <Body>(url: string, params?: object) => sendRequest<Body>({ method: 'GET', url, params }),
    post: <Body>(url: string, data?: object) => sendRequest<Body>({ method: 'POST', url, data }),
    put: <Body>(url: string, data?: object) => sendRequest<Body>({ method: 'PUT', url, data }),
    patch: <Body>(url: string, data: object) => sendRequest<Body>({ method: 'PATCH', url, data }),
    delete: <Body>(url: string, data?: object) =>
      sendRequest<Body>({ method: 'DELETE', url, data }),

    async uploadFile<Body>(
      path: string,
      request: Omit<UploadRequest, 'url' | 'headers'>,
    ): Promise<Body> {
      const response = await files
        .uploadFile({ ...request, url: serverUrl + path, headers })
        .catch(throwNetworkError);
      const body = parseJsonBody(response.body);
      checkStatus(response.status, body);
      return body as Body;
    },

    async downloadFile(
      path: string,
      request: Omit<DownloadRequest, 'url' | 'headers'>,
    ): Promise<LocalFile> {
      const { status, file } = await files
        .downloadFile({ ...request, url: serverUrl + path, headers })
        .catch(throwNetworkError);
      checkStatus(status, buildErrorBody(status));
      return file;
    },

    /** The `source` of an image view for an authorized file. */
    buildSource: (path: string): RemoteSource => ({ uri: serverUrl + path, headers }),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
