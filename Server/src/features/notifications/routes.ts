import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerNotificationRoutes(router: Router, context: ServerContext): void {}
