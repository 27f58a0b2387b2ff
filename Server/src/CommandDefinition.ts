import type { ServerContext } from './context.ts';

/** An operator's command, run as `npm run command -- NAME ARGUMENT…`. */
export interface CommandDefinition {
  name: string;
  parameterNames: string[];
  /** Resolves to the line to print. Throws ConfigError for an invalid argument. */
  run: (context: ServerContext, ...commandArguments: string[]) => Promise<string>;
}
