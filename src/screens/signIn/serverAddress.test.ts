import { parseServerAddress } from './serverAddress';

test.each([
  [' Headrace.Example.com/ ', 'https://headrace.example.com'],
  ['headrace。example。com：8443', 'https://headrace.example.com:8443'],
  ['HTTP://192.168.1.5:3000/Api/', 'http://192.168.1.5:3000/Api'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
  ['', null],
  ['my server', null],
  ['ftp://example.com', null],
  ['https://user@example.com', null],
])('the address %j is %s', (input, expected) => {
  expect(parseServerAddress(input)).toBe(expected);
});
