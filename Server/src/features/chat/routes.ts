import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerChatRoutes(router: Router, context: ServerContext): void {}
