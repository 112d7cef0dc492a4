import type { PathOptions } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  hasAutomaticTurns,
  isGeneratedMode,
  isReplayedPath,
} from '../../../domain/planner/pathKinds';
import { Picker } from '../../../shared/forms/Picker';
import { SwitchRow } from '../../../shared/forms/SwitchRow';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import type { PathEditor } from '../hooks/usePathEditor';

const LAP_COUNTS = [null, 1, 2, 3, 4, 5, 6, 7];

type SwitchName = 'replayAsRecorded' | 'automaticTurns' | 'workHeadland';

export function PathOptionInputs({
  editor: { mode, state, dispatch, preview },
}: {
  editor: PathEditor;
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { options } = state.draft;
  const isGenerated = isGeneratedMode(mode);
  const setOptions = (changes: Partial<PathOptions>): void =>
    dispatch({ type: 'setOptions', options: changes });

  function renderSwitch(name: SwitchName): ReactElement {
    return (
      <SwitchRow
        label={t(`paths.options.${name}.label`)}
        hint={t(`paths.options.${name}.hint`)}
        value={options[name]}
        onChange={value => setOptions({ [name]: value })}
      />
    );
  }

  return (
    <>
      {mode === 'imported' && renderSwitch('replayAsRecorded')}
      {!isGenerated &&
        !isReplayedPath({ mode, options }) &&
        renderSwitch('automaticTurns')}
      {hasAutomaticTurns({ mode, options }) && (
        <Picker
          label={t('paths.headland.label')}
          hint={t('paths.headland.width', {
            width: formatQuantity('length', preview.plan?.headlandWidthM),
          })}
          options={[...new Set([...LAP_COUNTS, options.headlandLapCount])].map(
            count => ({
              value: count,
              label:
                count === null
                  ? t('paths.headland.automatic')
                  : t('paths.headland.laps', { count }),
            }),
          )}
          value={options.headlandLapCount}
          onChange={headlandLapCount => setOptions({ headlandLapCount })}
        />
      )}
      {isGenerated && renderSwitch('workHeadland')}
    </>
  );
}
