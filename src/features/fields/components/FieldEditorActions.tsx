import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../shared/components/Button';
import { blockSecondTap } from '../../../shared/components/DoubleTapGuard';
import { Row } from '../../../shared/components/Stack';
import type { FieldEditor } from '../hooks/useFieldEditor';
import type { FieldEditorAction } from '../state/fieldEditorReducer';

interface FieldEditorActionsProps {
  editor: FieldEditor;
  onRecord: () => void;
}

/** An action on the selection, then Save or, for an open obstacle, Done. */
export function FieldEditorActions({
  editor: { state, dispatch, recording, save },
  onRecord,
}: FieldEditorActionsProps): ReactElement {
  const { t } = useTranslation();

  /** Each action replaces its own button. */
  function dispatchOnce(action: FieldEditorAction): void {
    blockSecondTap();
    dispatch(action);
  }

  function getSelectionAction(): ButtonProps {
    if (state.selectedVertexIndex !== null) {
      return {
        label: t('fields.editor.deleteCorner'),
        onPress: () => dispatchOnce({ type: 'deleteVertex' }),
      };
    }
    if (state.obstacleIndex !== null) {
      return {
        label: t('fields.editor.deleteObstacle'),
        onPress: () => dispatchOnce({ type: 'deleteObstacle' }),
      };
    }
    if (state.tool === 'entrance') {
      return {
        label: t('fields.editor.deleteEntrance'),
        isDisabled: !state.draft.entrance,
        onPress: () => dispatchOnce({ type: 'setEntrance', position: null }),
      };
    }
    return {
      label: t('fields.editor.record'),
      variant: 'secondary',
      isDisabled: recording.status === 'loading',
      onPress: onRecord,
    };
  }

  return (
    <Row>
      <Button isFlexible variant="destructive" {...getSelectionAction()} />
      {state.obstacleIndex === null ? (
        <Button
          isFlexible
          label={t('common.save')}
          isLoading={save.isPending}
          onPress={save.run}
        />
      ) : (
        <Button
          isFlexible
          icon="check"
          label={t('fields.editor.done')}
          onPress={() => dispatchOnce({ type: 'selectTool', tool: 'obstacle' })}
        />
      )}
    </Row>
  );
}
