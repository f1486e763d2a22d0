import type { Page } from '@playwright/test';

const IGNORED_CONSOLE_ERRORS = [
  // Chromium logs these for every refused request and while offline; the app handles both.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web's TouchableWithoutFeedback, which does not run on the phone.
  /^Accessing element\.ref was removed in React 19/,
];

export function collectPageErrors(page: Page, errors: string[], expectedError?: RegExp) {
  const ignoredErrors = [...IGNORED_CONSOLE_ERRORS, ...(expectedError ? [expectedError] : [])];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    if (message.type() === 'error' && !ignoredErrors.some(pattern => pattern.test(text))) {
      errors.push(text);
    }
  });
}
