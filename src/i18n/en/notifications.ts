export const notifications = {
  title: 'Notifications',
  channels: {
    critical: 'Critical alarms',
    warning: 'Warnings',
    updates: 'Orders, chat and news',
    connection: 'Background connection',
  },
  backgroundConnection: {
    title: 'Headrace is running',
    body: 'It stays on so that alarms and messages can reach this phone.',
  },
  prompt: {
    title: 'Turn on notifications',
    operator:
      'Headrace tells you when a unit trips, the water gets too high or a station goes offline.',
    technician: 'Headrace tells you when you get a work order, or when one changes.',
    dispatcher: 'Headrace tells you about repair requests, work orders and chat messages.',
    control: 'You choose what you get, and your quiet hours, in Settings.',
    battery:
      'Let Headrace run in the background too, so that it reaches you while the phone sleeps.',
    later: 'Not now',
  },
  reachability: {
    undetermined: {
      title: 'Notifications are not on yet',
      message: 'This phone shows no alarms or messages until you allow them.',
      action: 'Allow notifications',
    },
    denied: {
      title: 'Notifications are off on this phone',
      message: 'This phone shows no alarms or messages. Turn them on in the phone’s settings.',
      action: 'Open phone settings',
    },
    criticalBlocked: {
      title: 'Critical alarms are off on this phone',
      message: 'Turn on “Critical alarms” in the phone’s notification settings.',
      action: 'Open phone settings',
    },
    restricted: {
      title: 'This phone may not be reachable in the background',
      message: 'Battery saving can cut the connection. Let Headrace always run in the background.',
      action: 'Open battery settings',
    },
    unsupported: {
      title: 'This phone can’t be reached in the background',
      message: 'Notifications arrive only while Headrace is open. The rest wait until you open it.',
    },
    available: {
      title: 'This phone can be reached in the background',
      message:
        'Headrace stays connected while it is closed. It reconnects by itself after the phone restarts.',
    },
  },
  fallback: {
    sms: 'Critical alarms that you miss go to {{address}} by SMS.',
    email: 'Critical alarms that you miss go to {{address}} by e-mail.',
    none: 'No SMS or e-mail backs this up, so you can miss a critical alarm.',
  },
  alarms: 'Station alarms',
  critical: 'Critical alarms',
  criticalHint: 'Also during quiet hours',
  alwaysOn: 'Always on',
  warnings: 'Warnings',
  warningsHint: 'Info events never notify',
  escalation: {
    sms: 'SMS for missed alarms',
    email: 'E-mail for missed alarms',
    hint: 'When a critical alarm reaches no phone in 1 minute, or isn’t acknowledged in 5.',
    unavailable: 'SMS and e-mail are unavailable',
    unavailableHint: 'This server can’t send to your number or address. Ask its administrator.',
  },
  updates: 'Other messages',
  orders: 'Repairs and work orders',
  chat: 'Chat replies',
  news: 'News',
  quietHours: 'Quiet hours',
  quietHoursSwitch: 'Silence at set times',
  quietHoursHint: 'Only critical alarms get through. Times follow this phone’s clock.',
  quietHoursStart: 'From',
  quietHoursEnd: 'Until',
  test: 'Send a test notification',
  testSent: 'Test sent. It should appear on this phone now.',
};
