// The entry point of debug builds on a phone or simulator.
import { registerApp } from '../src/platform/native/registerApp';

registerApp('http://localhost:3000');
