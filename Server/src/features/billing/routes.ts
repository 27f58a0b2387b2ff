import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerBillingRoutes(router: Router, context: ServerContext): void {}
