import type { Page } from '@playwright/test';

export const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

/** Navigates from the station list to a unit. */
export async function openUnitDetail(page: Page, stationName: string, unitName: string) {
  await page.getByRole('button', { name: stationName }).click();
  await page.getByRole('button', { name: unitName }).click();
  await page.getByRole('heading', { name: unitName, exact: true }).waitFor();
}
