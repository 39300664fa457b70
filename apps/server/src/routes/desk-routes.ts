import type { Route } from '../http/route';

export const deskRoutes: Route[] = [];
