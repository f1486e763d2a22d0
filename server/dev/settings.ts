import { z } from 'zod';

const devSettingsSchema = z.object({
  DEV_CONTROL_PORT: z.coerce.number().int().min(0).max(65535).default(3001),
  DEMO_HISTORY_DAYS: z.coerce.number().int().min(0).max(395).default(366),
});

export function parseDevSettings(environment: Record<string, string | undefined>) {
  const result = devSettingsSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid settings. ${z.prettifyError(result.error)}`);
  return { controlPort: result.data.DEV_CONTROL_PORT, historyDays: result.data.DEMO_HISTORY_DAYS };
}
