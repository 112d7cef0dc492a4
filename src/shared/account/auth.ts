import { useStore } from 'zustand';
import type {
  AuthService,
  AuthState,
} from '../../services/auth/createAuthService';
import { createRequiredContext } from '../context/createRequiredContext';

export const [AuthProvider, useAuth] =
  createRequiredContext<AuthService>('AuthProvider');

export function useAuthState(): AuthState {
  return useStore(useAuth().store);
}
