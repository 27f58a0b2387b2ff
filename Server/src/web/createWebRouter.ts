import { Router } from 'express';

import type { ServerContext } from '../context.ts';

export function createWebRouter(_context: ServerContext): Router {
  return Router();
}
