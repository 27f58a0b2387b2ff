import type { CommandDefinition } from '../../CommandDefinition.ts';

export const LOAN_COMMANDS: CommandDefinition[] = [];
