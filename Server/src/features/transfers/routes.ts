import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerTransferRoutes(router: Router, context: ServerContext): void {}
