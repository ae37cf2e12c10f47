import type { Routes } from '../http/routes';
import { insightRoutes } from './insightRoutes';
import { itemRoutes } from './itemRoutes';
import { learnerRoutes } from './learnerRoutes';
import { reportRoutes } from './reportRoutes';
import { sheetRoutes } from './sheetRoutes';
import { weightRoutes } from './weightRoutes';

const PARTS = [itemRoutes, weightRoutes, sheetRoutes, reportRoutes, insightRoutes, learnerRoutes];

export const adminRoutes: Routes = (app, services) => {
  for (const addRoutes of PARTS) addRoutes(app, services);
};
