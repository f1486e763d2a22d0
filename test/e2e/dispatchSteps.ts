import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getStationDate } from './orderSteps';

/** A new organization, so that its board holds only this test's work. */
export async function createOrganization(backend, operator?) {
  const dispatcher = await backend.createAccount({ role: null });
  const { orgId: organizationId } = await dispatcher.api.post('/me/registration', {
    role: 'dispatcher',
    displayName: 'Day dispatcher',
    organizationName: 'Valley Hydro Service',
  });
  return {
    dispatcher,
    organizationId,
    addTechnician: displayName =>
      backend.createAccount({ role: 'technician', organizationId, displayName }),
    addStation: (name = 'Stone Creek') =>
      backend.createStation(operator, {
        plant: { organizationId, units: [{ running: true }, { running: true }] },
        settings: { name },
      }),
    createRequest: (station, values = {}) =>
      operator.api.post('/repair-requests', { id: randomUUID(), stationId: station.id, ...values }),
    createOrder: (station, technician, values = {}) =>
      dispatcher.api.post('/work-orders', {
        stationId: station.id,
        technicianId: technician.userId,
        type: 'repair',
        dueDate: getStationDate(1),
        ...values,
      }),
  };
}

export const openCard = (page, name) => page.getByRole('button', { name }).first().click();

/** Needs a phone that was opened with `keepsNotifications`. */
export const tapNotification = (page, hasText?: string) =>
  page.getByTestId('notification').filter({ hasText }).click();

/** Overheats the second unit and returns the rule's event. */
export async function raiseAlarm(backend, operator, station, level = 'critical') {
  const rule = { metric: 'temp', op: 'gt', threshold: 70, durationS: 0, level };
  await operator.api.post(`/stations/${station.id}/alarm-rules`, rule);
  await backend.setSwitches(station.gatewaySerial, { units: { u2: { tempC: 75 } } });
  const findEvent = async () =>
    (await operator.api.get(`/stations/${station.id}/events`)).items.find(
      event => event.source === 'rule',
    );
  await expect.poll(findEvent, { timeout: 20_000, intervals: [250] }).toBeTruthy();
  return findEvent();
}
