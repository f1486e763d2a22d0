import { expect, test } from 'vitest';
import { EXAMPLE_CONFIG_TEXT, writeConfigFile } from '../../test/example-config.js';
import { loadConfig } from './load-config.js';

const SECRET = 'Zk3vQ9xLr7TnB2mWc8YdH5sJp1AeU6oGi4NfX0bRtKq';
const TEXT = EXAMPLE_CONFIG_TEXT.replace('REPLACE-WITH-THE-SECRET', SECRET);

const loadText = text => loadConfig(writeConfigFile(text));

function getErrorMessage(text) {
  try {
    loadText(text);
  } catch (error) {
    return error.message;
  }
  return expect.unreachable('The configuration was accepted');
}

test('accepts the example', () => {
  expect(loadText(EXAMPLE_CONFIG_TEXT)).toMatchObject({
    devices: { plc: { port: 502 }, battery: { baudRate: 9600 } },
    units: [{ kw: { table: 'input', address: 2, type: 'float32' } }, { key: 'u2' }],
  });
});

test.each([
  ['a byte-order mark and CRLF', text => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
  ['CR line ends', text => text.replaceAll('\n', '\r')],
  ['no-break spaces', text => text.replaceAll(' ', '\u00A0')],
  [
    'keywords in upper case',
    text => text.replace(/tcp|rtu|float32|lowFirst|running/g, each => each.toUpperCase()),
  ],
  ['trailing spaces', text => text.replaceAll('\n', '  \n')],
  ['a lower-case serial', text => text.replace('ABCD2345EFGH', 'abcd2345efgh')],
  ['full-width digits', text => text.replace('ratedKw: 500', 'ratedKw: ５００')],
  ['a hexadecimal address', text => text.replace('input: 10,', 'input: 0x0A,')],
  ['leading zeros', text => text.replace('input: 10,', 'input: 0010,')],
  ['a quoted number', text => text.replace('port: 502', 'port: "502"')],
])('reads the same configuration with %s', (_, editText) => {
  expect(loadText(editText(TEXT))).toEqual(loadText(TEXT));
});

test('keeps a serial that looks like a number as text', () => {
  expect(loadText(TEXT.replace('ABCD2345EFGH', '0012E3456789')).server.serial).toBe('0012E3456789');
});

test.each([
  ['minKw: 100', 'minKW: 100', 'units[0].minKW: Unknown key'],
  ['minKw: 100', 'minKw: 600', 'units[0].minKw: Exceeds ratedKw'],
  ['ratedKw: 500', 'ratedKw: 1,250', 'units[0].ratedKw: Expected a number'],
  ['scale: 0.01', 'scale: 0,01', 'units[0].flowM3s.01: Unknown key. Write numbers without a comma'],
  ['type: float32', 'type: real', 'units[0].kw.type: Expected one of: uint16'],
  ['input: 2,', 'input: 400001,', 'units[0].kw.input: Expected a whole number from 0 to 65535'],
  ['input: 2,', 'input: 2, holding: 2,', 'units[0].kw: Expected exactly one address'],
  ['device: battery', 'device: batery', 'storage.device: Expected one of: plc, battery'],
  ['key: u2', 'key: u1', 'units[1].key: Another unit has this key'],
  ['unitId: 2', 'unitId: 0', 'devices.battery.unitId: Expected a whole number from 1 to 247'],
  ['https://hydro', 'http://hydro', 'server.url: Expected an address such as https://'],
  ['coil: 0, pulseMs: 500', 'coil: 0', 'units[0].start: Expected "pulseMs" for a pulse'],
  [
    'coil: 1, pulseMs',
    'coil: 0, pulseMs',
    'units[0].stop: "start" and "stop" write the same value',
  ],
  ['coil: 2, value: 0', 'coil: 3, value: 1', 'units[1].stop: Levels need one address'],
  ['holding: 2, unit', 'holding: 0, unit', 'units[1].setpoint: units[0].setpoint writes the same'],
  ['100, type: int16', '100', 'storage.setpoint: The setpoint -250 does not fit type uint16'],
  ['    minKw', '\tminKw', 'Indent with spaces, not tabs'],
  ['minKw: 100', 'ratedKw: 100', 'This key appears twice'],
])('refuses "%s" changed to "%s", naming its line', (original, replacement, message) => {
  const line = TEXT.slice(0, TEXT.indexOf(original)).split('\n').length;
  expect(getErrorMessage(TEXT.replace(original, replacement))).toContain(
    `gateway.yaml:${line}: ${message}`,
  );
});

test('names a missing key', () => {
  expect(getErrorMessage(TEXT.replace('    wordOrder: lowFirst\n', ''))).toContain(
    'devices.plc.wordOrder: This key is required',
  );
});

test.each([
  `secret:${SECRET}`,
  `secret：${SECRET}`,
  `secret: "${SECRET}`,
  `secret: *${SECRET}`,
  `secret: ${SECRET} x`,
  `${SECRET}:`,
  `secrt: ${SECRET}`,
])('does not print the secret for the line %s', line => {
  expect(getErrorMessage(TEXT.replace(`secret: ${SECRET}`, line))).not.toContain(
    SECRET.slice(0, 8),
  );
});

test.each([
  ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le'), 'not UTF-8'],
  ['oversized', '#'.repeat(300_000), 'exceeds'],
  ['empty', '', 'server: This key is required'],
])('refuses a file that is %s', (_, content, message) => {
  expect(getErrorMessage(content)).toContain(message);
});
