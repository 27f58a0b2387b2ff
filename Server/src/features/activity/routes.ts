import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerActivityRoutes(router: Router, context: ServerContext): void {}
