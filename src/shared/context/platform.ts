import type { Platform } from '../../platform/Platform';
import { createRequiredContext } from './createRequiredContext';

export const [PlatformProvider, usePlatform] =
  createRequiredContext<Platform>('PlatformProvider');
