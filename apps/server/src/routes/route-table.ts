import type { Route } from '../http/route';
import { administrationRoutes } from './administration';
import { capturedWorkRoutes } from './captured-work';
import { erasureRoutes } from './erasure';
import { heldWorkRoutes } from './held-work';
import { manifestRoutes } from './manifests';
import { reportRoutes } from './reports';
import { signInRoutes } from './sign-in';
import { syncRoutes } from './sync';
import { truckRoutes } from './trucks';
import { voyageRoutes } from './voyages';

/** Every route of a real installation. The access tests are generated from this list. */
export const ROUTE_TABLE: Route[] = [
  ...signInRoutes,
  ...syncRoutes,
  ...capturedWorkRoutes,
  ...heldWorkRoutes,
  ...voyageRoutes,
  ...manifestRoutes,
  ...truckRoutes,
  ...reportRoutes,
  ...administrationRoutes,
  ...erasureRoutes,
];
