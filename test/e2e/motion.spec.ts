import { expect, test } from './harness/fixtures';

test('the plant diagram animates its flow without Reduce Motion', async ({
  backend,
  operator,
  openPhone,
}) => {
  const { name } = await backend.createStation(operator, { plant: { units: [{ running: true }] } });
  const page = await openPhone({
    account: operator,
    contextOptions: { reducedMotion: 'no-preference' },
  });
  await page.getByRole('button', { name }).click();
  const getDashOffset = () =>
    page
      .getByTestId('flow-line')
      .first()
      .evaluate(line => getComputedStyle(line).strokeDashoffset);
  const initialOffset = await getDashOffset();

  await expect.poll(getDashOffset).not.toBe(initialOffset);
});
