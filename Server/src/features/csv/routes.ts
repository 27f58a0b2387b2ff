import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerCsvRoutes(router: Router, context: ServerContext): void {}
