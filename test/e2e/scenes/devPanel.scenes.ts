import { defineScene } from '../harness/scenes';

defineScene('preview', async ({ operator, backend, openPhone, capture }) => {
  const { name } = await backend.createStation(operator, {
    plant: { units: [{ running: true }, {}] },
  });
  const page = await openPhone({ account: operator, width: 1440, height: 904 });
  await page.goto('/');
  await page.frameLocator('iframe').getByText(name).waitFor();
  await capture(page, 'preview', { skipsAudit: true });
});
