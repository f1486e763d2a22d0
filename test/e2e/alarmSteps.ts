import { expect, type Page } from '@playwright/test';
import { getButton } from './harness/unitDetail';

export async function openRules(page: Page, stationName: string) {
  await page.getByRole('button', { name: stationName }).click();
  await getButton(page, 'Alarms').click();
  await getButton(page, 'Rules').click();
}

export async function chooseFromSheet(page: Page, fieldLabel: string, optionLabel: string) {
  await page.getByRole('button', { name: `${fieldLabel}, ` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: optionLabel, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function waitForAlarmCounts(operator, counts) {
  await expect
    .poll(() => operator.api.get('/alarm-summary'), { timeout: 30_000 })
    .toMatchObject(counts);
}
