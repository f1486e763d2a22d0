import { createEvent } from '../../test/eventFactory';
import { createCommand } from '../../test/factories';
import { describeEvent } from '../events/describeEvent';
import { i18n } from '../i18n/i18n';
import { formatCommandFailure } from '../screens/unit/commandDisplay';
import { formatCommandResult } from './commandResults';

const RESULT = { status: 'failed', resultCode: 'unit_tripped', resultText: 'The unit tripped.' };

beforeEach(() => i18n.changeLanguage('zh'));
afterEach(() => i18n.changeLanguage('en'));

test("translates a failed command's resultCode", () => {
  expect(formatCommandFailure(createCommand(RESULT))).toBe('电站未能执行该指令：机组已跳闸。');
});

test("translates a late result's resultCode", () => {
  const event = createEvent({ code: 'command_late_result', source: 'system', parameters: RESULT });
  expect(describeEvent(event).message).toContain('机组已跳闸。');
});

test.each([null, 'vendor_code', 'constructor'])('shows resultText for resultCode %s', code => {
  expect(formatCommandResult(code, 'Oil pressure low')).toBe('Oil pressure low');
});
