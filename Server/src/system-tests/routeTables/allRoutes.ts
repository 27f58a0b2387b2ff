import { ACCOUNT_ROUTES } from './accountRoutes.ts';
import { CHAT_ROUTES } from './chatRoutes.ts';
import { ITEM_ROUTES } from './itemRoutes.ts';
import { LENDING_ROUTES } from './lendingRoutes.ts';
import { ORG_ROUTES } from './orgRoutes.ts';
import { PAGE_ROUTES } from './pageRoutes.ts';
import type { RouteTable } from './RouteTable.ts';
import { TOOL_ROUTES } from './toolRoutes.ts';

export const ALL_ROUTES: RouteTable = {
  ...ACCOUNT_ROUTES,
  ...ITEM_ROUTES,
  ...CHAT_ROUTES,
  ...LENDING_ROUTES,
  ...ORG_ROUTES,
  ...TOOL_ROUTES,
  ...PAGE_ROUTES,
};
