import type { Route } from '../http/route';
import { capturedWorkRoutes } from './captured-work';
import { heldWorkRoutes } from './held-work';
import { syncRoutes } from './sync';

export const quayRoutes: Route[] = [...syncRoutes, ...capturedWorkRoutes, ...heldWorkRoutes];
