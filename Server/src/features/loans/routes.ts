import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerLoanRoutes(router: Router, context: ServerContext): void {}
