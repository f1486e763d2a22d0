import { goOffline } from './harness/network';
import { getTranslator } from './harness/translator';
import { createServiceTeam, pressButton } from './orderSteps';

/** A technician's phone without a connection, on the order list, with one queued update. */
export async function openPhoneWithUnsentWork({
  backend,
  operator,
  openPhone,
  t = getTranslator('en'),
}) {
  const { station, technician, createOrder } = await createServiceTeam(backend, operator);
  await createOrder();
  const page = await openPhone({ account: technician });
  await page.locator('#root').getByText(station.name).click();
  await page.getByRole('button', { name: t('orders.startTrip') }).waitFor();
  await goOffline(page);
  await pressButton(page, t('orders.startTrip'));
  await pressButton(page, t('common.back'));
  return page;
}
