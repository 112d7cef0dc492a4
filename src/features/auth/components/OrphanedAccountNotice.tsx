import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TaskAbortedError } from '../../../domain/tasks';
import type { OrphanedAccount } from '../../../services/auth/sessionStorage';
import {
  writeLocalBackup,
  type BackupOptions,
  type BackupResult,
} from '../../../services/export/writeBackup';
import { useAuth } from '../../../shared/account/auth';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Column } from '../../../shared/components/Stack';
import { useFeedback } from '../../../shared/context/feedback';
import { usePlatform } from '../../../shared/context/platform';
import { ShareBackupRow } from '../../../shared/export/BackupRows';
import { useAction } from '../../../shared/hooks/useAction';

/** Erases the records of an account that can no longer sign in, and exports those of a lost one. */
export function OrphanedAccountNotice({
  account,
}: {
  account: OrphanedAccount;
}): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const platform = usePlatform();
  const { requestConfirmation, showToast } = useFeedback();
  const name = account.email ?? t('auth.orphan.unnamed');
  const eraseAccount = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('auth.orphan.eraseTitle'),
      message: t('auth.orphan.eraseMessage', { name }),
      confirmLabel: t('auth.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      auth.eraseOrphanedAccount(account.id);
    }
  });

  async function writeContent(options: BackupOptions): Promise<BackupResult> {
    // A later restore may have brought the account back.
    const status = await auth.refreshOrphanStatus(account.id);
    if (status === 'lost') {
      return writeLocalBackup({ ...platform, accountId: account.id }, options);
    }
    if (!status) {
      showToast(t('auth.errors.network'), 'danger');
    }
    throw new TaskAbortedError();
  }

  return (
    <Column>
      {account.status === 'lost' ? (
        <>
          <Banner
            tone="warning"
            title={t('auth.orphan.title')}
            message={t('auth.orphan.message', { name })}
          />
          <ShareBackupRow
            writeContent={writeContent}
            formatWarning={count => t('auth.orphan.incomplete', { count })}
          />
        </>
      ) : (
        <Banner
          tone="info"
          title={t('auth.orphan.deletedTitle')}
          message={t('auth.orphan.deletedMessage', { name })}
        />
      )}
      <Button
        variant="link"
        label={t('auth.orphan.erase')}
        onPress={eraseAccount.run}
      />
    </Column>
  );
}
