import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerCheckoutRoutes(router: Router, context: ServerContext): void {}
