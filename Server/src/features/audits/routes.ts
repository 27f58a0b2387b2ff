import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerAuditRoutes(router: Router, context: ServerContext): void {}
