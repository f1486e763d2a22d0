import type { components } from '../../api/schema';

type ProblemCode = components['schemas']['ProblemCode'];

/** A text can interpolate any member of its problem response, such as `{{maxTargetKw}}`. */
export const problems = {
  unreachable: 'Can’t reach the server. Check your connection and try again.',
  unexpected: 'Something went wrong. Try again.',

  invalid_request: 'The server couldn’t read this request. Update the app and try again.',
  unauthorized: 'You’ve been signed out. Sign in again.',
  forbidden: 'Your account isn’t allowed to do this.',
  not_found: 'This no longer exists, or you no longer have access to it.',
  body_too_large: 'This is too large to send.',
  unsupported_media_type: 'This kind of file isn’t supported.',
  validation_failed: 'Some details aren’t valid. Check them and try again.',
  rate_limited: 'Too many attempts. Wait a while and try again.',
  database_unavailable: 'The server can’t save anything right now. Try again in a few minutes.',
  internal_error: 'The server ran into a problem. Try again in a moment.',

  invalid_email: 'This doesn’t look like an e-mail address.',
  invalid_phone: 'This number isn’t valid. Check it and the country code.',
  email_sign_in_unavailable: 'This server doesn’t send e-mail. Sign in with your phone number.',
  phone_sign_in_unavailable: 'This server doesn’t send text messages. Sign in with your e-mail.',
  code_incorrect: 'That code isn’t right. Tries left: {{remainingAttempts}}.',
  code_expired: 'This code has expired. Ask for a new one.',
  code_attempts_exhausted: 'Too many wrong tries. Ask for a new code.',
  code_resend_too_soon: 'You can ask for a new code in {{retryAfterS}} s.',
  sign_in_locked: 'Too many wrong codes. Sign-in is paused for up to 24 hours.',
  sms_limit_reached: 'The server can’t send more sign-in texts today. Try again later.',
  code_delivery_failed: 'The code couldn’t be sent. Try again in a moment.',
  already_registered: 'This account already has a role.',
  already_in_organization: 'You already belong to a service company.',
  cannot_remove_self: 'Only another dispatcher can remove you from the team.',
  invalid_invitation_code:
    'This invitation code isn’t valid for your role. Ask for the current one.',
  invalid_service_code:
    'This service code isn’t valid. Ask your service company for the current one.',

  stations_remain: 'Delete your stations first. You still have {{stationCount}}.',
  quiet_hours_empty: 'Quiet hours must start and end at different times.',
  gateway_not_pairable:
    'No gateway with this serial is ready to pair. Check the serial and that the gateway is online, then open pairing on it.',
  station_name_mismatch: 'That isn’t this station’s name.',
  alarm_rule_limit_reached: 'A station can have {{limit}} rules. Delete one first.',
  station_offline: 'The station is offline. Nothing was sent.',
  unit_offline: 'This unit isn’t reporting. Nothing was sent.',
  unit_in_fault: 'This unit is in fault. Clear the fault at the station first.',
  unit_in_local_control: 'This unit is under local control. Set its switch to Remote first.',
  unit_not_running: 'Start the unit before you set its output.',
  output_below_minimum: 'This unit needs at least {{minKw}} kW ({{minPct}} %).',
  storage_unavailable: 'The station has no storage, or it is in fault.',
  command_open: 'Another command for this unit is still in progress. Wait for it to finish.',
  command_id_in_use: 'An earlier attempt already reached the server. Check the command history.',
  unit_awaits_resume: 'This unit is left out until the owner resumes it.',
  unit_locked_out: 'This unit is locked out. Every lock must be released first.',
  schedule_conflict: 'This unit already has a schedule at that time.',
  schedule_limit_reached: 'A station can have {{maxScheduleCount}} schedules. Delete one first.',
  unit_controlled_by_mode: 'The generation mode sets this unit’s output.',

  target_above_maximum: 'The most these units can deliver now is {{maxTargetKw}} kW.',
  mode_needs_storage: 'This mode needs storage, and this station has none.',
  mode_needs_level_sensor: 'This mode needs a water level, and this station isn’t reporting one.',

  chat_closed: 'This chat is read-only now.',
  client_id_in_use: 'This was already sent as something else. Discard it and try again.',
  service_organization_required:
    'This station has no service company yet. Enter a service code first.',
  photo_invalid: 'This photo is damaged, or isn’t a JPEG, PNG or WebP image.',
  photo_too_many_pixels: 'This photo is larger than {{maxMegapixels}} megapixels.',
  photo_not_uploaded: 'A photo hasn’t reached the server. Add it again.',
  too_many_photos: 'An order can hold {{maxPhotos}} photos at most.',
  request_full: 'This alarm’s open request has no room for more text or photos.',
  request_closed: 'This request is already closed.',
  request_has_open_order:
    'This request has an open work order. It must be completed or cancelled first.',
  station_has_open_order:
    'This station has an open work order. Ask your service company to complete or cancel it first.',
  technician_not_in_organization: 'This technician isn’t on your team. Choose another.',
  order_closed: 'This order is already completed or cancelled.',
  order_transition_invalid: 'This step doesn’t fit the order’s current status.',
  checklist_incomplete: 'Answer every check first. Checks left: {{unansweredCount}}.',
} satisfies Record<ProblemCode | 'unreachable' | 'unexpected', string>;
