import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAuthState } from '../../../shared/account/auth';
import { Banner } from '../../../shared/components/Banner';
import { ScrollScreen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useServices } from '../../../shared/context/services';
import { ExportBackupRow } from '../../../shared/export/BackupRows';
import { DeletionConfirmation } from '../components/DeletionConfirmation';

export function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { account } = useAuthState();
  const isSteering = useStore(
    useServices().terminal.store,
    ({ status }) => !!status?.engaged,
  );
  return (
    <ScrollScreen>
      <Banner
        tone="warning"
        title={t('auth.deletion.warningTitle')}
        message={t('auth.deletion.warningMessage')}
      />
      <Text color="secondaryText">{t('auth.deletion.advice')}</Text>
      <ExportBackupRow />
      {isSteering && (
        <Banner tone="danger" message={t('auth.deletion.stopJobFirst')} />
      )}
      {account && !isSteering && (
        <Section title={t('auth.deletion.identity')}>
          {!!account.email && <Text variant="bodyStrong">{account.email}</Text>}
          <DeletionConfirmation account={account} />
        </Section>
      )}
    </ScrollScreen>
  );
}
