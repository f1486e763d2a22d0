import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getTranslator } from './harness/translator';

const english = getTranslator('en');

/** A JPEG that resembles a machine housing. `hue` tells photos apart. */
export function createPhoto(hue = 200) {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="hsl(${hue},15%,62%)"/>
    <rect y="440" width="800" height="160" fill="hsl(${hue},10%,36%)"/>
    <circle cx="400" cy="300" r="190" fill="hsl(${hue},55%,38%)"/>
    <circle cx="400" cy="300" r="70" fill="hsl(${hue},10%,80%)"/></svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}

export async function uploadPhoto(account, hue) {
  const key = randomUUID();
  await fetch(`${process.env.E2E_SERVER_URL}/photos/${key}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${account.token}`, 'Content-Type': 'image/jpeg' },
    body: await createPhoto(hue),
  });
  return key;
}

/** The date in the default station's time zone, `dayOffset` days from today. */
export const getStationDate = dayOffset =>
  new Date(Date.now() + dayOffset * 86_400_000).toLocaleDateString('sv', {
    timeZone: 'Asia/Shanghai',
  });

/** A station with a dispatcher and a technician of the organization that serves it. */
export async function createServiceTeam(backend, operator, settings = {}) {
  const station = await backend.createStation(operator, { settings });
  const dispatcher = await backend.createAccount({ role: 'dispatcher' });
  const technician = await backend.createAccount({ role: 'technician' });
  const { id: technicianId } = await technician.api.get('/me');
  const createOrder = (overrides = {}) =>
    dispatcher.api.post('/work-orders', {
      stationId: station.id,
      type: 'inspection',
      technicianId,
      dueDate: getStationDate(0),
      ...overrides,
    });
  return { station, dispatcher, technician, createOrder };
}

export const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

export async function answerChecks(page: Page, checklist, { failedItem = '', t = english } = {}) {
  for (const { item } of checklist) {
    const answer = item === failedItem ? 'failed' : 'ok';
    const name = t(`orders.answers.${answer}`, { item: t(`orders.checks.${item}`) });
    await page.getByRole('radio', { name }).click();
  }
}

/** Chooses `buffers` from the library. The Add photo sheet must be open. */
export async function choosePhotos(page: Page, buffers: Buffer[], t = english) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, t('photos.library'));
  const files = buffers.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await chooser).setFiles(files);
  await page.getByRole('button', { name: t('photos.library') }).waitFor({ state: 'hidden' });
}
