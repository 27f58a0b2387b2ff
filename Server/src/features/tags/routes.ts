import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerTagRoutes(router: Router, context: ServerContext): void {}
