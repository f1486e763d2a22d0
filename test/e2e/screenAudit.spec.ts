import { expect, test } from './harness/fixtures';
import { auditScreen } from './harness/screenAudit';

const DEFECTS = {
  'Raw value: unit.title': element => (element.firstChild.textContent = 'unit.title'),
  'Raw value: set_output': element => (element.firstChild.textContent = 'set_output'),
  'Horizontal overflow': element => (element.firstChild.style.minWidth = '500px'),
  'Target of 40 x 40': element => (element.style = 'width: 40px; min-height: 40px; padding: 0'),
  'No accessible name': element => element.setAttribute('aria-label', ''),
};

test('the screenshot audit reports each kind of defect', async ({ openPhone }) => {
  const page = await openPhone();
  const button = await page.getByRole('button', { name: 'Send code' }).elementHandle();
  expect(await auditScreen(page)).toEqual([]);
  for (const [expected, introduceDefect] of Object.entries(DEFECTS)) {
    await button.evaluate(introduceDefect);
    expect(await auditScreen(page)).toContainEqual(expect.stringContaining(expected));
  }
});
