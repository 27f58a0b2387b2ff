import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerOrgRoutes(router: Router, context: ServerContext): void {}
