export { SignInScreen } from './SignInScreen.tsx';
export { StaffOnlyScreen } from './StaffOnlyScreen.tsx';
