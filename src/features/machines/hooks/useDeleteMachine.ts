import type { Machine } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { useAction, type Action } from '../../../shared/hooks/useAction';
import { useReleaseTerminal } from './useReleaseTerminal';

export function useDeleteMachine(machine: Machine): Action {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const releaseTerminal = useReleaseTerminal();
  const { requestConfirmation } = useFeedback();

  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('machines.delete.title', { name: machine.name }),
      message: t('machines.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await database.machines.delete(machine.id);
    navigation.goBack();
    releaseTerminal();
  });
}
