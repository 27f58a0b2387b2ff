import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerFinderRoutes(router: Router, context: ServerContext): void {}
