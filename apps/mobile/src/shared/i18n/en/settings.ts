export const settings = {
  title: 'Settings',
  role: { operator: 'Operator', supervisor: 'Supervisor', manager: 'Manager' },
  theme: {
    title: 'Screen colours',
    hint: 'Remembered on this device, whoever signs in.',
    day: 'Day',
    night: 'Night',
    system: 'System',
    switchTo: { day: 'Switch to day colours', night: 'Switch to night colours' },
  },
  device: 'This device',
  deviceName: 'Name',
  model: 'Model',
  scanner: 'Scans with',
  version: 'Version {{version}}',
  requestDeletion: 'Request deletion of my data',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    shiftOpen: 'Your shift stays open, and you can resume it. To end it, use Handover.',
    queued_one: '1 item is still queued',
    queued_other: '{{count}} items are still queued',
    kept: 'Queued work stays on this device and is sent under your name, whoever signs in next.',
  },
  storage: {
    title: 'The work saved on this device cannot be opened',
    advice: 'Nothing was deleted. Free some storage and retry. Do not clear the app’s data.',
  },
  crash: {
    title: 'This screen stopped working',
    advice: 'Every scan that beeped is saved on this device.',
  },
  notFound: {
    title: 'There is no such page',
    advice: 'The link may be old or mistyped.',
    action: 'Go to my home screen',
  },
} as const;
