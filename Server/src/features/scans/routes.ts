import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerScanRoutes(router: Router, context: ServerContext): void {}
