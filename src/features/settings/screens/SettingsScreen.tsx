import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuthState } from '../../../shared/account/auth';
import { Button } from '../../../shared/components/Button';
import { ListRow } from '../../../shared/components/ListRow';
import { Logo } from '../../../shared/components/Logo';
import { ScrollScreen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { usePlatform } from '../../../shared/context/platform';
import {
  ExportBackupRow,
  RestoreBackupRow,
} from '../../../shared/export/BackupRows';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useSyncSummary } from '../../../shared/sync/useSyncSummary';
import { PreferenceSections } from '../components/PreferenceSections';
import { useSignOut } from '../hooks/useSignOut';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = usePlatform();
  const { account } = useAuthState();
  const syncSummary = useSyncSummary();
  const signOut = useSignOut();
  return (
    <ScrollScreen>
      <PreferenceSections />
      <Section title={t('settings.data')}>
        <ListRow
          icon="cloud-sync-outline"
          title={t('settings.sync')}
          detail={syncSummary.title}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ListRow
          icon="map-check-outline"
          title={t('settings.offlineMaps.title')}
          detail={t('settings.offlineMaps.detail')}
          onPress={() => navigation.navigate('OfflineMaps')}
        />
        <ExportBackupRow />
        <RestoreBackupRow />
      </Section>
      <Section title={t('settings.account')}>
        <Text>{account?.email ?? t('settings.singleSignOnAccount')}</Text>
        <Button
          variant="secondary"
          icon="logout"
          label={t('settings.signOut.action')}
          onPress={signOut.run}
        />
        <ListRow
          icon="account-remove-outline"
          title={t('settings.deleteAccount')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </Section>
      <Section title={t('settings.about')}>
        <ListRow
          icon="file-document-outline"
          title={t('settings.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
        <Row justify="center">
          <Logo size={32} />
          <Text color="secondaryText">
            {t('settings.version', { version: appVersion })}
          </Text>
        </Row>
      </Section>
    </ScrollScreen>
  );
}
