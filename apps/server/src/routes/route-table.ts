import type { Route } from '../http/route';
import { accountRoutes } from './account-routes';
import { adminRoutes } from './admin-routes';
import { deskRoutes } from './desk-routes';
import { erasureRoutes } from './erasure-routes';
import { quayRoutes } from './quay-routes';

/** Every route of a real installation. The access tests are generated from this list. */
export const ROUTE_TABLE: Route[] = [
  ...accountRoutes,
  ...quayRoutes,
  ...deskRoutes,
  ...adminRoutes,
  ...erasureRoutes,
];
