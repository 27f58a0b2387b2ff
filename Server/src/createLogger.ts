import { type LevelWithSilent, type Logger, pino } from 'pino';

/**
 * Keeps an error's type, code and stack frames. Its message and other properties are dropped:
 * those of pg and nodemailer quote row values and email addresses.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ err }, 'Fixed text')`. */
export function createLogger(level: LevelWithSilent = 'info'): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
