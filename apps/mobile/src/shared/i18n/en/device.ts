const LOCKED_OUT =
  'Nothing was deleted. Restart the device and try again. If this stays, take another handheld and give this one to IT. Do not clear its data: it may hold unsent work.';

export const device = {
  storage: {
    keyMissing: { title: 'The key to this device’s tally is missing', advice: LOCKED_OUT },
    keyWrong: { title: 'This device’s key does not open its tally', advice: LOCKED_OUT },
    keystoreFailed: { title: 'This device’s secure storage is not answering', advice: LOCKED_OUT },
    cipherMissing: {
      title: 'This copy of the app cannot encrypt',
      advice: 'It will not store cargo in the clear. Ask IT to install a complete build.',
    },
    openElsewhere: {
      title: 'The tally is open in another tab',
      advice: 'Go on working there, or close that tab and try again. Your work is safe.',
    },
    unsupported: {
      title: 'This browser could not open its storage',
      advice:
        'Check the connection and free disk space, then try again. Use a current browser, outside private browsing.',
    },
  },
  link: {
    unavailable: 'Bluetooth is not available here. Weigh from a handheld, or enter the weight by hand.',
    switchedOff: 'Bluetooth is off. Switch it on and try again.',
    locationOff: 'This version of Android finds Bluetooth adapters only while Location is switched on.',
    denied: 'The app may not use Bluetooth. Allow it in the system settings.',
    unreachable: 'The adapter did not answer. Move closer, and check that no other handheld is connected.',
    notSerial: 'That device is not a serial adapter. Choose the one wired to the indicator.',
  },
} as const;
