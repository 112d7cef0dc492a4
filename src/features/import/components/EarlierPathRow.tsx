import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listEarlierPaths,
  type EarlierPath,
} from '../../../services/import/earlierPaths';
import { ListRow } from '../../../shared/components/ListRow';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { OptionDialog } from '../../../shared/forms/OptionDialog';
import { useAction } from '../../../shared/hooks/useAction';
import { useFormatter } from '../../../shared/hooks/useFormatter';

interface EarlierPathRowProps {
  openFieldId: string | undefined;
  onSelect: (path: EarlierPath) => void;
}

export function EarlierPathRow({
  openFieldId,
  onSelect,
}: EarlierPathRowProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const { showToast } = useFeedback();
  const { formatDate } = useFormatter();
  const [paths, setPaths] = useState<EarlierPath[]>([]);
  const openList = useAction(async () => {
    const earlierPaths = await listEarlierPaths(database, openFieldId);
    setPaths(earlierPaths);
    if (earlierPaths.length === 0) {
      showToast(t('import.earlier.none'), 'danger');
    }
  });
  return (
    <>
      <ListRow
        icon="content-copy"
        title={t('import.earlier.title')}
        detail={t('import.earlier.hint')}
        onPress={openList.run}
      />
      {paths.length > 0 && (
        <OptionDialog
          title={t('import.earlier.title')}
          options={paths.map(({ name, fieldName, drivenAt }, index) => ({
            value: index,
            label: `${name} · ${fieldName}`,
            detail: drivenAt
              ? t('import.earlier.drivenOn', { date: formatDate(drivenAt) })
              : t('import.earlier.saved'),
            icon: drivenAt ? 'history' : 'vector-polyline',
          }))}
          onSelect={index => onSelect(paths[index])}
          onClose={() => setPaths([])}
        />
      )}
    </>
  );
}
