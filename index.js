// The entry point of release builds. Debug builds load dev/phone.ts.
import { serverUrl } from './app.json';
import { registerApp } from './src/platform/native/registerApp';

registerApp(serverUrl);
