import { randomInt, randomUUID } from 'node:crypto';
import { expect, test } from './harness/fixtures';
import { getButton } from './harness/unitDetail';
import { getField } from './stationFormSteps';

test('a new owner signs in by phone, registers and stays signed in', async ({
  backend,
  openPhone,
}) => {
  const nationalNumber = `138${randomInt(10_000_000, 100_000_000)}`;
  const page = await openPhone();

  await page.getByRole('button', { name: 'Country code' }).click();
  await page.getByRole('searchbox').fill('china');
  await page.getByRole('radio', { name: 'China +86' }).click();
  await getField(page, 'Phone number').fill(nationalNumber);
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill(await backend.getSignInCode(`+86${nationalNumber}`));
  await page.getByRole('radio', { name: 'Station owner' }).click();
  await getField(page, 'Your name').fill('Owner');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Add your first station')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Add your first station')).toBeVisible();
});

test('the first code still works after going back and sending again', async ({
  backend,
  openPhone,
}) => {
  const email = `${randomUUID()}@example.com`;
  const page = await openPhone();

  await page.getByRole('radio', { name: 'E-mail' }).click();
  await getField(page, 'E-mail address').fill(` ${email.toUpperCase()}`);
  await getButton(page, 'Send code').click();
  const code = await backend.getSignInCode(email);
  await getButton(page, 'Back').click();
  await getButton(page, 'Send code').click();
  await getField(page, 'Code').fill(code);

  await expect(page.getByText('How will you use Headrace?')).toBeVisible();
});
