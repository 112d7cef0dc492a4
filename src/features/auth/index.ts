import type { ScreenDefinition } from '../../shared/navigation/routes';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export const authScreens: ScreenDefinition[] = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: SignUpScreen, titleKey: 'auth.signUp.title' },
];
