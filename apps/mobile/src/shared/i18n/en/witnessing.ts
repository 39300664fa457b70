export const witnessing = {
  supervisor: 'Which supervisor?',
  pinOf: 'PIN of {{name}}',
  erase: 'Erase digit',
  confirm: 'OK',
  wrong_pin: 'Wrong PIN. Five in a row lock it.',
  pin_locked: 'This PIN is locked for 15 minutes after five wrong tries.',
  noServer: 'A PIN cannot be checked without the server',
  noServerHint: 'Move into network coverage, then retry.',
  noSupervisor: 'Nobody holds a PIN at this site',
  noSupervisorHint: 'Ask your manager to set a supervisor’s PIN.',
} as const;
