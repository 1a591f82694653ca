export { NewPasswordInput } from './fields.tsx';
export { SignInPage } from './SignInPage.tsx';
export { signOut } from './sign-in.ts';
