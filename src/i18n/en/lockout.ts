export const lockout = {
  title: 'Lockout · {{unit}}',
  purpose: 'Block every remote start while someone works on this unit.',
  isolation:
    'A lockout doesn’t replace physical isolation. Close the valve, open the breaker and padlock both before you work.',
  active: 'Active',
  inactive: 'Not active',
  badges: { active: 'Locked out', inactive: 'Lock not active' },
  explanations: {
    active: 'The unit is stopped, and the station refuses every remote start.',
    awaitingAck: 'The station hasn’t confirmed the lock yet.',
    unitNotStopped: 'The unit hasn’t stopped. The owner, or someone on site, must stop it.',
    unitOffline: 'The unit isn’t reporting, so it may still be running.',
    stationOffline: 'The station is offline, so the lock can’t be confirmed.',
    phoneOffline: 'This phone is offline, so the lock can’t be confirmed.',
    connecting: 'Checking with the station…',
  },
  ownLock: 'Your lock',
  ownLocks: 'Locks you still hold',
  lockedBy: 'Locked by {{name}}',
  deletedUser: 'a deleted account',
  since: 'Since {{time}}',
  lock: {
    action: 'Lock out',
    addOwn: 'Add my lock',
    title: 'Lock out {{unit}}?',
    message:
      'No person, schedule or mode can start it or change its output remotely while your lock is on. This doesn’t stop a running unit.',
    note: 'What is being done (optional)',
    confirm: 'Lock out unit',
    unreachable:
      'Can’t reach the server, so treat the unit as not locked. This won’t be sent later. Try again when you have signal.',
  },
  release: {
    action: 'Release',
    title: 'Release your lock?',
    message:
      'Check that people and tools are clear. Other people’s locks stay, and nothing starts until the owner resumes or starts the unit.',
    confirm: 'Release lock',
    done: 'Lock released',
  },
  override: {
    action: 'Override',
    title: 'Override {{name}}’s lock?',
    message: 'They are notified with your reason, and it is kept in the station’s events.',
    warning: 'Someone may be inside the machine. Speak to them, or check on site, first.',
    reason: 'Reason',
    confirm: 'Override lock',
    done: 'Lock removed',
  },
  events: {
    placed: '{{unit}} was locked out',
    released: 'A lock on {{unit}} was released',
    overridden: 'The owner overrode a lock on {{unit}}',
    byOwner: 'By the owner',
    byTechnician: 'By a technician',
  },
};
