import type { Page } from '@playwright/test';
import { getButton } from './harness/unitDetail';

export async function openSchedules(page: Page, stationName: string, shortcutName = 'Schedules') {
  await page.getByRole('button', { name: stationName }).click();
  await getButton(page, shortcutName).click();
}
