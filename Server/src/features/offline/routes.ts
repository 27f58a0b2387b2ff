import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerOfflineRoutes(router: Router, context: ServerContext): void {}
