import type { Route } from '../http/route';
import { manifestRoutes } from './manifests';
import { reportRoutes } from './reports';
import { truckRoutes } from './trucks';
import { voyageRoutes } from './voyages';

export const deskRoutes: Route[] = [...voyageRoutes, ...manifestRoutes, ...truckRoutes, ...reportRoutes];
