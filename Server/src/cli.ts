import { ConfigError, parseConfig } from './config.ts';
import { createServerContext } from './context.ts';
import { createLogger } from './createLogger.ts';
import { LOAN_COMMANDS } from './features/loans/commands.ts';
import { SUPPORT_COMMANDS } from './features/support/commands.ts';
import { runProcess } from './runProcess.ts';

const COMMANDS = [...LOAN_COMMANDS, ...SUPPORT_COMMANDS];

await runProcess(async () => {
  const [commandName, ...commandArguments] = process.argv.slice(2);
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (command?.parameterNames.length !== commandArguments.length) {
    const usageLines = COMMANDS.map(
      ({ name, parameterNames }) => `  npm run command -- ${[name, ...parameterNames].join(' ')}`,
    );
    throw new ConfigError(['Usage:', ...usageLines].join('\n'));
  }

  const context = await createServerContext(parseConfig(process.env), createLogger());
  console.log(await command.run(context, ...commandArguments));
  await context.pool.end();
});
