import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerSupportRoutes(router: Router, context: ServerContext): void {}
