import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import type { DraftHistory } from './draftHistory';

interface UndoButtonProps {
  history: DraftHistory<unknown>;
  onPress: () => void;
}

export function UndoButton({
  history,
  onPress,
}: UndoButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="map"
      icon="undo"
      label={t('fields.editor.undo')}
      isDisabled={history.previousDrafts.length === 0}
      onPress={onPress}
    />
  );
}
