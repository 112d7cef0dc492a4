import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { CardList } from '../../../shared/components/CardList';
import { EmptyState } from '../../../shared/components/EmptyState';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { useMachines } from '../../../shared/hooks/useRecords';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { usePullToRefresh } from '../../../shared/sync/usePullToRefresh';
import { MachineCard } from '../components/MachineCard';

export function MachineListScreen({
  navigation,
}: ScreenProps<'Machines'>): ReactElement {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const addButton = (
    <Button
      icon="plus"
      label={t('machines.add')}
      onPress={() => navigation.navigate('MachineEditor')}
    />
  );
  return (
    <QueryView query={useMachines()}>
      {machines =>
        machines.length === 0 ? (
          <EmptyState
            icon="tractor"
            title={t('machines.empty.title')}
            message={t('machines.empty.message')}
          >
            {addButton}
          </EmptyState>
        ) : (
          <Screen footer={addButton}>
            <CardList
              {...pullToRefresh}
              items={machines}
              renderCard={machine => (
                <MachineCard
                  machine={machine}
                  onPress={() =>
                    navigation.navigate('MachineDetail', {
                      machineId: machine.id,
                    })
                  }
                />
              )}
            />
          </Screen>
        )
      }
    </QueryView>
  );
}
