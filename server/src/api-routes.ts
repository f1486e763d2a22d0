import { createRouter } from './http/router.js';
import { alarmRuleRoutes } from './modules/alarms/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { chatRoutes } from './modules/chat/routes.js';
import { commandRoutes } from './modules/commands/routes.js';
import { dispatchRoutes } from './modules/dispatch/routes.js';
import { eventRoutes } from './modules/events/routes.js';
import { exclusionRoutes } from './modules/exclusions/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { historyRoutes } from './modules/history/routes.js';
import { newsRoutes } from './modules/news/routes.js';
import { modeRoutes } from './modules/modes/routes.js';
import { lockoutRoutes } from './modules/lockouts/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { organizationRoutes } from './modules/organizations/routes.js';
import { photoRoutes } from './modules/photos/routes.js';
import { clientMessageSchema, serverMessageSchema } from './modules/realtime/messages.js';
import { repairRoutes } from './modules/repairs/routes.js';
import { scheduleRoutes } from './modules/schedules/routes.js';
import { stationRoutes } from './modules/stations/routes.js';
import { workOrderRoutes } from './modules/work-orders/routes.js';

export const apiRoutes = createRouter();

apiRoutes.route('/', healthRoutes);
apiRoutes.route('/', authRoutes);
apiRoutes.route('/', organizationRoutes);
apiRoutes.route('/', stationRoutes);
apiRoutes.route('/', historyRoutes);
apiRoutes.route('/', eventRoutes);
apiRoutes.route('/', alarmRuleRoutes);
apiRoutes.route('/', commandRoutes);
apiRoutes.route('/', scheduleRoutes);
apiRoutes.route('/', lockoutRoutes);
apiRoutes.route('/', notificationRoutes);
apiRoutes.route('/', exclusionRoutes);
apiRoutes.route('/', photoRoutes);
apiRoutes.route('/', repairRoutes);
apiRoutes.route('/', workOrderRoutes);
apiRoutes.route('/', dispatchRoutes);
apiRoutes.route('/', chatRoutes);
apiRoutes.route('/', newsRoutes);
apiRoutes.route('/', modeRoutes);

// The messages of the /realtime WebSocket belong to no route, but the app needs their types.
apiRoutes.openAPIRegistry.register('RealtimeClientMessage', clientMessageSchema);
apiRoutes.openAPIRegistry.register('RealtimeServerMessage', serverMessageSchema);
