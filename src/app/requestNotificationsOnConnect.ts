import type { Platform } from '../platform/Platform';
import type { Unsubscribe } from '../platform/ports/common';
import type { TerminalService } from '../services/terminal/TerminalService';

/**
 * Asks for the permission that the battery alarm needs at the first connection:
 * after the Bluetooth prompt, and before any job can be running.
 */
export function requestNotificationsOnConnect(
  terminal: Pick<TerminalService, 'store'>,
  {
    permissions,
    crashReporter,
  }: Pick<Platform, 'permissions' | 'crashReporter'>,
): Unsubscribe {
  const unsubscribe = terminal.store.subscribe(({ connectionState }) => {
    if (connectionState === 'connected') {
      unsubscribe();
      permissions
        .requestPermission('notifications')
        .catch(crashReporter.captureError);
    }
  });
  return unsubscribe;
}
