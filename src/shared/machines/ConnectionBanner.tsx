import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/Banner';
import { usePlatform } from '../context/platform';
import type { ConnectionProblem } from './useTerminalConnection';

/** Names the cause of a failed scan or connection, and its remedy. */
export function ConnectionBanner({
  problem,
}: {
  problem: ConnectionProblem | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  if (!problem) {
    return null;
  }
  const isDenied = problem === 'bluetoothDenied';
  const key =
    isDenied && permissions.isLocationRequiredForBluetooth
      ? 'locationDenied'
      : problem;
  return (
    <Banner
      tone="warning"
      title={t(`terminal.problem.${key}.title`)}
      message={t(`terminal.problem.${key}.remedy`)}
      action={
        isDenied
          ? {
              label: t('common.openSettings'),
              onPress: permissions.openSettings,
            }
          : undefined
      }
    />
  );
}
