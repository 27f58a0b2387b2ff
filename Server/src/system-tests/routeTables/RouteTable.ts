import type { CallerName, Scenario, ScenarioValues } from '../support/scenario.ts';

/** `ok` is any status below 400. */
export type Access = Partial<Record<CallerName, 'ok' | number>>;

/**
 * A valid request to a route, and the answer that each caller gets. In the path, `query` and `body`,
 * `:name` stands for that value of the scenario or of a set-up function, and `:newId` for a new UUID.
 */
export interface RouteCase {
  access: Access;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  /** Makes the request multipart, with `body` as its other fields. */
  file?: Buffer;
  setUp?: (scenario: Scenario) => Promise<ScenarioValues>;
  /** Creates what must be the caller's own. A caller without an account uses the Owner's. */
  setUpCaller?: (scenario: Scenario, caller: Scenario['owner']) => Promise<ScenarioValues>;
}

/** The keys are `METHOD /path`, with the path as the router declares it. */
export type RouteTable = Record<string, RouteCase>;
