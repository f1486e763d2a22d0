// Android only. The native side is in android/app/src/main/java/com/headrace.
import { AppRegistry, NativeModules } from 'react-native';

interface ConnectionCheckModule {
  setChecksEnabled(isEnabled: boolean): void;
  requestBatteryExemption(): Promise<void>;
}

const getModule = (): ConnectionCheckModule => NativeModules.ConnectionCheck;

/** The phone stays awake until the promise of `checkConnection` settles, for at most 20 s. */
export function registerConnectionCheck(checkConnection: () => Promise<void>): void {
  AppRegistry.registerHeadlessTask('ConnectionCheck', () => checkConnection);
}

/** The setting outlasts the process and a reboot. */
export function setConnectionChecksEnabled(isEnabled: boolean): void {
  getModule().setChecksEnabled(isEnabled);
}

/** Shows the system's prompt. Rejects on a phone that has none. */
export function requestBatteryExemption(): Promise<void> {
  return getModule().requestBatteryExemption();
}
