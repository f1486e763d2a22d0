import { createRouter } from '../../http/router.js';
import {
  dailyGenerationPageSchema,
  discoverySchema,
  stationPageSchema,
  timeZoneLookupSchema,
} from './schemas.js';

export const stationRoutes = createRouter();

stationRoutes.openAPIRegistry.register('StationPage', stationPageSchema);
stationRoutes.openAPIRegistry.register('Discovery', discoverySchema);
stationRoutes.openAPIRegistry.register('DailyGenerationPage', dailyGenerationPageSchema);
stationRoutes.openAPIRegistry.register('TimeZoneLookup', timeZoneLookupSchema);
