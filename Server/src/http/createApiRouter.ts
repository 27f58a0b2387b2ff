import { Router } from 'express';

import type { ServerContext } from '../context.ts';
import { registerAccountRoutes } from '../features/account/routes.ts';
import { registerActivityRoutes } from '../features/activity/routes.ts';
import { registerAuditRoutes } from '../features/audits/routes.ts';
import { registerAuthRoutes } from '../features/auth/routes.ts';
import { registerBillingRoutes } from '../features/billing/routes.ts';
import { registerChatRoutes } from '../features/chat/routes.ts';
import { registerCheckoutRoutes } from '../features/checkouts/routes.ts';
import { registerCsvRoutes } from '../features/csv/routes.ts';
import { registerEquipmentRoutes } from '../features/equipment/routes.ts';
import { registerFinderRoutes } from '../features/finder/routes.ts';
import { registerItemRoutes } from '../features/items/routes.ts';
import { registerLoanRoutes } from '../features/loans/routes.ts';
import { registerNotificationRoutes } from '../features/notifications/routes.ts';
import { registerOfflineRoutes } from '../features/offline/routes.ts';
import { registerOrgRoutes } from '../features/orgs/routes.ts';
import { registerScanRoutes } from '../features/scans/routes.ts';
import { registerSupportRoutes } from '../features/support/routes.ts';
import { registerTagRoutes } from '../features/tags/routes.ts';
import { registerTransferRoutes } from '../features/transfers/routes.ts';

/** The routes under `/api`. */
export function createApiRouter(context: ServerContext): Router {
  const router = Router();
  router.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  registerAccountRoutes(router, context);
  registerActivityRoutes(router, context);
  registerAuditRoutes(router, context);
  registerAuthRoutes(router, context);
  registerBillingRoutes(router, context);
  registerChatRoutes(router, context);
  registerCheckoutRoutes(router, context);
  registerCsvRoutes(router, context);
  registerEquipmentRoutes(router, context);
  registerFinderRoutes(router, context);
  registerItemRoutes(router, context);
  registerLoanRoutes(router, context);
  registerNotificationRoutes(router, context);
  registerOfflineRoutes(router, context);
  registerOrgRoutes(router, context);
  registerScanRoutes(router, context);
  registerSupportRoutes(router, context);
  registerTagRoutes(router, context);
  registerTransferRoutes(router, context);
  return router;
}
