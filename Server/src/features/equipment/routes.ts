import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';

export function registerEquipmentRoutes(router: Router, context: ServerContext): void {}
