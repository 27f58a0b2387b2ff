import type { CommandDefinition } from '../../CommandDefinition.ts';

export const SUPPORT_COMMANDS: CommandDefinition[] = [];
