import type { ScreenDefinition } from '../../shared/navigation/routes';
import { AccountDeletionScreen } from './screens/AccountDeletionScreen';
import { PasswordResetScreen } from './screens/PasswordResetScreen';
import { SignInScreen } from './screens/SignInScreen';
import { SignUpScreen } from './screens/SignUpScreen';

export const authScreens: ScreenDefinition[] = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: SignUpScreen, titleKey: 'auth.signUp.title' },
  {
    name: 'PasswordReset',
    component: PasswordResetScreen,
    titleKey: 'auth.reset.title',
  },
  {
    name: 'AccountDeletion',
    component: AccountDeletionScreen,
    titleKey: 'auth.deletion.title',
  },
];
