import { accountRoutes } from './routes/accountRoutes';
import { customerRoutes } from './routes/customerRoutes';
import { importRoutes } from './routes/importRoutes';
import { mapRoutes } from './routes/mapRoutes';
import { moreRoutes } from './routes/moreRoutes';
import { orderRoutes } from './routes/orderRoutes';
import { recordRoutes } from './routes/recordRoutes';
import { syncRoutes } from './routes/syncRoutes';

/** Every tab's stack registers all of these, so following a link never leaves the tab. */
export const tabRoutes = {
  ...mapRoutes,
  ...customerRoutes,
  ...orderRoutes,
  ...recordRoutes,
  ...moreRoutes,
  ...syncRoutes,
  ...accountRoutes,
  ...importRoutes,
};
