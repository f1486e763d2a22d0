import type { Page } from '@playwright/test';
import { getButton } from './harness/unitDetail';

export async function openHistory(page: Page, stationName: string, shortcutLabel = 'History') {
  await page.getByRole('button', { name: stationName }).click();
  await getButton(page, shortcutLabel).click();
}

export const chooseOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();
