export { SignInScreen as default } from '../features/sign-in/screens/sign-in-screen.tsx';
