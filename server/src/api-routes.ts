import { createRouter } from './http/router.js';
import { healthRoutes } from './modules/health/routes.js';

export const apiRoutes = createRouter();

apiRoutes.route('/', healthRoutes);
