import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { URLPattern } from 'node:url';

import type { z } from 'zod';

import { EchoSocketServer } from './EchoSocketServer.ts';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface RecordedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  /** The parsed body of a JSON request, else its text. */
  body: unknown;
}

type StubResponse =
  | { status?: number; schema: z.ZodType; body: unknown }
  | { status: number; error: { code: string; message: string } }
  | { status: 202 | 204 }
  | 'networkError';

type StubResponder = (request: RecordedRequest) => StubResponse | Promise<StubResponse>;

export interface StubApiServer {
  url: string;
  socket: EchoSocketServer;
  /** Every request, oldest first. */
  requests: RecordedRequest[];
  /** `path` may hold `:name` segments. The latest matching call wins; other requests get 404. */
  setResponse: (method: HttpMethod, path: string, response: StubResponse | StubResponder) => void;
  getRequests: (method: HttpMethod, path: string) => RecordedRequest[];
  /** Rejects if a responder function threw or returned a body that fails its schema. */
  stop: () => Promise<void>;
}

/** Starts an in-memory API server on a loopback port. It holds no business rule. */
export async function startStubApiServer(): Promise<StubApiServer> {
  const routes: { method: HttpMethod; path: string; respond: StubResponder }[] = [];
  const requests: RecordedRequest[] = [];
  const responderErrors: unknown[] = [];

  async function handleRequest(incoming: IncomingMessage, outgoing: ServerResponse) {
    const request = await readRequest(incoming);
    requests.push(request);
    const route = routes.find(({ method, path }) => matchesRoute(request, method, path));
    sendResponse(outgoing, await (route?.respond ?? createNotFoundResponse)(request));
  }

  const httpServer = createServer((incoming, outgoing) => {
    handleRequest(incoming, outgoing).catch((error: unknown) => {
      if (incoming.complete) responderErrors.push(error);
      outgoing.destroy();
    });
  });
  const socket = new EchoSocketServer(httpServer);
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    socket,
    requests,
    setResponse(method, path, response) {
      if (typeof response === 'function') {
        routes.unshift({ method, path, respond: response });
        return;
      }
      validateResponse(response);
      routes.unshift({ method, path, respond: () => response });
    },
    getRequests: (method, path) =>
      requests.filter((request) => matchesRoute(request, method, path)),
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      socket.dropConnections();
      await once(httpServer, 'close');
      if (responderErrors.length > 0) throw responderErrors[0];
    },
  };
}

function matchesRoute(request: RecordedRequest, method: HttpMethod, path: string): boolean {
  return (
    request.method === method && new URLPattern({ pathname: path }).test({ pathname: request.path })
  );
}

async function readRequest(incoming: IncomingMessage): Promise<RecordedRequest> {
  const { method = 'GET', url = '/', headers } = incoming;
  const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
  const bodyText = await text(incoming);
  const isJson = bodyText !== '' && headers['content-type']?.includes('json');
  return {
    method,
    path: pathname,
    query: Object.fromEntries(searchParams),
    headers,
    body: isJson ? JSON.parse(bodyText) : bodyText,
  };
}

function createNotFoundResponse({ method, path }: RecordedRequest): StubResponse {
  const message = `No stub response is set for ${method} ${path}`;
  return { status: 404, error: { code: 'NOT_FOUND', message } };
}

function validateResponse(response: StubResponse): void {
  if (response !== 'networkError' && 'schema' in response) response.schema.parse(response.body);
}

function sendResponse(outgoing: ServerResponse, response: StubResponse): void {
  validateResponse(response);
  if (response === 'networkError') {
    outgoing.destroy();
    return;
  }
  outgoing.writeHead(response.status ?? 200, { 'Content-Type': 'application/json' });
  if ('schema' in response) outgoing.write(JSON.stringify(response.body));
  if ('error' in response) outgoing.write(JSON.stringify({ error: response.error }));
  outgoing.end();
}
