const HTTPS_URL = /^https:\/\/(?<host>[^/\s]+)(\/\S*[^/\s])?$/;
const LOOPBACK_HOST = /^((.+\.)?localhost|127\.[\d.]+|0\.0\.0\.0|\[::1\])(:\d+)?$/i;

/** Throws unless `serverUrl` is empty or is a safe default for every user's phone. */
function assertReleaseServerUrl(serverUrl) {
  if (serverUrl === '') return;
  const host = HTTPS_URL.exec(serverUrl)?.groups.host;
  if (host && !LOOPBACK_HOST.test(host)) return;
  throw new Error(
    `serverUrl in app.json is ${JSON.stringify(serverUrl)}. It must be empty, or an https:// URL ` +
      'without a loopback host or a trailing slash.',
  );
}

module.exports = { assertReleaseServerUrl };
