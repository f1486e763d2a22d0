import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export async function openAddStation(page: Page, t: TFunction) {
  await page
    .getByRole('button', { name: t('stations.add') })
    .first()
    .click();
}

export async function openEditStation(page: Page, t: TFunction, name: string) {
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: t('dashboard.edit') }).click();
}

export const getField = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

export async function fillStationForm(page: Page, t: TFunction, serial: string) {
  await getField(page, t('stationForm.name.label')).fill('Stone Creek');
  await getField(page, t('stationForm.gateway.serial')).fill(serial);
  await getField(page, t('stationForm.location.lat')).fill('27.99');
  await getField(page, t('stationForm.location.lon')).fill('119,64');
  await getField(page, t('stationForm.plant.levelMin')).fill('100');
  await getField(page, t('stationForm.plant.levelMax')).fill('103,5');
}
