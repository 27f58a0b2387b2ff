import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { buildUploadForm } from '@tapsake/dev/testing/fileFixtures';

import type { RouteCase } from '../routeTables/RouteTable.ts';
import { type CallerName, createCaller, type Scenario, type ScenarioValues } from './scenario.ts';

const PATH_PARAMETER_PATTERN = /:\w+/g;

interface RequestInput extends Pick<RouteCase, 'query' | 'body' | 'file'> {
  pathParameters: Record<string, unknown>;
}

export function isReadRoute(route: string): boolean {
  return route.startsWith('GET ');
}

export function listAcceptedCallers({ access }: RouteCase): CallerName[] {
  return (Object.keys(access) as CallerName[]).filter((callerName) => access[callerName] === 'ok');
}

function formatField(value: unknown): string {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value ?? null);
}

function formatFields(fields: Record<string, unknown> = {}): Record<string, string> {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.map(([name, value]) => [name, formatField(value)]));
}

function encodeBody(path: string, { body, file }: RequestInput) {
  if (file) return buildUploadForm(file, 'upload', formatFields(body));
  return path.startsWith('/api/') ? body : new URLSearchParams(formatFields(body));
}

function resolvePlaceholder(value: unknown, values: ScenarioValues): unknown {
  if (typeof value !== 'string' || !value.startsWith(':')) return value;
  if (value === ':newId') return randomUUID();
  if (value === ':now') return new Date().toISOString();
  return values[value.slice(1)] ?? assert.fail(`The scenario has no value for ${value}`);
}

/** Creates the caller, and returns the functions that build and send its request to `route`. */
export async function prepareRequest(
  scenario: Scenario,
  callerName: CallerName,
  route: string,
  { query, body, file, setUpCaller }: RouteCase,
) {
  const [method, path = ''] = route.split(' ');
  const caller = await createCaller(scenario, callerName);
  const callerValues = await setUpCaller?.(scenario, 'session' in caller ? caller : scenario.owner);
  const values = { ...scenario.values, ...callerValues };
  const parameterNames = path.match(PATH_PARAMETER_PATTERN) ?? [];
  const pathParameters = Object.fromEntries(parameterNames.map((name) => [name, name]));

  function buildInput(): RequestInput {
    const json = JSON.stringify({ pathParameters, query, body }, (_key, value) =>
      resolvePlaceholder(value, values),
    );
    return { ...(JSON.parse(json) as RequestInput), ...(file && { file }) };
  }

  function sendRequest(input = buildInput()) {
    return caller.client.request<string>({
      method,
      url: path.replace(PATH_PARAMETER_PATTERN, (name) =>
        encodeURIComponent(formatField(input.pathParameters[name])),
      ),
      params: formatFields(input.query),
      data: method === 'GET' ? undefined : encodeBody(path, input),
      responseType: 'text',
    });
  }

  return { buildInput, sendRequest };
}
