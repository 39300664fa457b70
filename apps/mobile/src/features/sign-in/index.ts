export { useSignIn } from './model/use-sign-in';
export { PasswordNeeded } from './ui/PasswordNeeded';
export { ServerAddress } from './ui/ServerAddress';
export { SignInFields } from './ui/SignInFields';
export { SignInProblem } from './ui/SignInProblem';
export { SignOutButton } from './ui/SignOutButton';
