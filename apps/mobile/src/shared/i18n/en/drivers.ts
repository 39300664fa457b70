export const drivers = {
  assign: 'Assign driver',
  showAll: 'All {{count}}',
  added: 'Driver ready: {{name}}',
  useCamera: 'Scan with the camera',
  nobody: 'No driver',
  ask: {
    add: { title: 'Add driver', hint: 'Scan a licence or badge, or type the details.' },
    'driver-name': { title: 'Who is this driver?', hint: 'The card holds no name. You are asked only once.' },
    'unreadable-licence': {
      title: 'This licence could not be read',
      hint: 'Scan it again, or type the details. Nothing from it was kept.',
    },
  },
  unreadable: 'That licence could not be read. Type the details.',
  cargo: 'That is cargo, not a licence or badge. It was not tallied.',
  name: 'Driver’s name',
  nameMissing: 'Enter the driver’s name.',
  licenceId: 'Licence or badge number',
  licenceIdHint: 'Only a fingerprint of the number is kept.',
  licenceIdMissing: 'Enter the number on the licence or badge.',
} as const;
