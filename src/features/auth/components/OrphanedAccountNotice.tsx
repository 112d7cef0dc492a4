import type { Account } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { writeLocalBackup } from '../../../services/export/writeBackup';
import { useAuth } from '../../../shared/account/auth';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Column } from '../../../shared/components/Stack';
import { useFeedback } from '../../../shared/context/feedback';
import { usePlatform } from '../../../shared/context/platform';
import { ShareBackupRow } from '../../../shared/export/BackupRows';
import { useAction } from '../../../shared/hooks/useAction';

/** Exports or erases the records of an account that can no longer sign in. */
export function OrphanedAccountNotice({
  account,
}: {
  account: Account;
}): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const platform = usePlatform();
  const { requestConfirmation } = useFeedback();
  const name = account.email ?? t('auth.orphan.unnamed');
  const eraseAccount = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('auth.orphan.eraseTitle'),
      message: t('auth.orphan.eraseMessage', { name }),
      confirmLabel: t('auth.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await auth.eraseOrphanedAccount(account.id);
    }
  });

  return (
    <Column>
      <Banner
        tone="warning"
        title={t('auth.orphan.title')}
        message={t('auth.orphan.message', { name })}
      />
      <ShareBackupRow
        writeContent={options =>
          writeLocalBackup({ ...platform, accountId: account.id }, options)
        }
        formatWarning={count => t('auth.orphan.incomplete', { count })}
      />
      <Button
        variant="link"
        label={t('auth.orphan.erase')}
        onPress={eraseAccount.run}
      />
    </Column>
  );
}
