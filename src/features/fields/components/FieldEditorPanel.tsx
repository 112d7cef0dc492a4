import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../shared/components/Stack';
import { Statistic } from '../../../shared/components/Statistic';
import { createStyles } from '../../../shared/context/theme';
import { EditorHint } from '../../../shared/fields/EditorHint';
import { SegmentedControl } from '../../../shared/forms/SegmentedControl';
import { TextField } from '../../../shared/forms/TextField';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { FieldEditor } from '../hooks/useFieldEditor';
import {
  FIELD_TOOLS,
  getActiveRing,
  type FieldEditorState,
} from '../state/fieldEditorReducer';
import { MAX_HANDLE_COUNT } from '../state/vertexHandles';

function selectHintKey(state: FieldEditorState): ParseKeys {
  const vertexCount = getActiveRing(state).length;
  if (state.tool === 'entrance') {
    return 'fields.editor.hint.entrance';
  }
  if (state.selectedVertexIndex !== null) {
    return 'fields.editor.hint.selected';
  }
  if (vertexCount > MAX_HANDLE_COUNT) {
    return 'fields.editor.hint.select';
  }
  return vertexCount >= 3
    ? 'fields.editor.hint.adjust'
    : `fields.editor.hint.${state.tool}`;
}

interface FieldEditorPanelProps {
  editor: FieldEditor;
  /** The map is too far out to draw on. */
  isZoomedOut: boolean;
}

export function FieldEditorPanel({
  editor: { state, dispatch, problem, areaHa, nameControl },
  isZoomedOut,
}: FieldEditorPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatQuantity } = useFormatter();
  return (
    <>
      <SegmentedControl
        label={t('fields.editor.toolLabel')}
        isLabelHidden
        options={FIELD_TOOLS.map(value => ({
          value,
          label: t(`fields.editor.tool.${value}`),
        }))}
        value={state.tool}
        onChange={tool => dispatch({ type: 'selectTool', tool })}
      />
      {problem && problem.code !== 'tooFewVertices' ? (
        <EditorHint
          isError
          text={t('fields.editor.hint.problem', {
            problem: t(`fields.problem.${problem.code}`),
          })}
        />
      ) : (
        <EditorHint
          text={t(
            isZoomedOut ? 'fields.editor.hint.zoomIn' : selectHintKey(state),
          )}
        />
      )}
      <Row gap="md" align="flex-start">
        <Column style={styles.name}>
          <TextField
            control={nameControl}
            name="name"
            label={t('common.name')}
            selectTextOnFocus
            returnKeyType="done"
          />
        </Column>
        <Statistic
          label={t('fields.area')}
          value={formatQuantity('area', areaHa)}
          testID="draft-area"
        />
      </Row>
    </>
  );
}

const useStyles = createStyles(() => ({ name: { flex: 1.7 } }));
