import { assertReleaseServerUrl } from '../scripts/native/assert-release-server-url';

test.each(['', 'https://headrace.example.com', 'https://example.com:8443/api'])(
  'a release may default to %j',
  serverUrl => expect(() => assertReleaseServerUrl(serverUrl)).not.toThrow(),
);

test.each([
  'http://headrace.example.com',
  'https://localhost:3000',
  'https://127.0.0.1',
  'https://headrace.example.com/',
  undefined,
])('a release must not default to %j', serverUrl => {
  expect(() => assertReleaseServerUrl(serverUrl)).toThrow('serverUrl in app.json');
});
