import type { GatewayMessageOf } from '../../src/modules/gateways/protocol.js';

export type CommandResult = Omit<GatewayMessageOf<'command.result'>, 'type' | 'commandId'>;

/** By `resultCode`. The app translates the code, and shows the text for a code that it lacks. */
const FAILURE_TEXTS = {
  expired: 'The command expired before it arrived.',
  unknown_unit: 'The gateway has no such unit.',
  local_control: 'The unit is under local control.',
  locked_out: 'The unit is locked out.',
  not_reporting: 'The unit is not reporting.',
  unit_fault: 'The unit is in fault.',
  level_protection: 'The water level is too low or unknown.',
  not_running: 'The unit is not running.',
  output_out_of_range: 'The output must be between 0 and 100 %.',
  below_minimum_output: "The output is below the unit's minimum.",
  no_storage: 'The station has no storage.',
  storage_power_out_of_range: "The power exceeds the storage's limits.",
  storage_fault: 'The storage is in fault.',
  unit_tripped: 'The unit tripped.',
  unit_stopped: 'The unit stopped.',
  cancelled_by_stop: 'Cancelled by Stop.',
  replaced: 'Replaced by a later command.',
  write_failed: 'The controller did not accept the command.',
  not_confirmed: 'The plant did not reach the requested state in time.',
  link_lost: 'The link to the server was lost.',
  disk_error: 'The gateway cannot write to its disk.',
};

export type FailureCode = keyof typeof FAILURE_TEXTS;

export function createFailure(
  resultCode: FailureCode,
  resultText = FAILURE_TEXTS[resultCode],
): CommandResult {
  return { status: 'failed', resultCode, resultText };
}
