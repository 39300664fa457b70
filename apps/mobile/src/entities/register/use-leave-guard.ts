/** On a phone only the back key leaves a dialog, and the dialog hears that itself. */
export const useLeaveGuard: (guarding: boolean, onLeave: () => void) => void = () => undefined;
