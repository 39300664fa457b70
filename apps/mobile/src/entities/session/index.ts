export { AppVersion } from './AppVersion';
export { QUAY_ROLES, SignedInContext, useSignedIn } from './signed-in';
