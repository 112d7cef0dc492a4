import { headingSchema } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createPathOption } from '../../../shared/fields/pathModes';
import { NumberField } from '../../../shared/forms/NumberField';
import { Picker } from '../../../shared/forms/Picker';
import { SegmentedControl } from '../../../shared/forms/SegmentedControl';
import type { PassAngleSource } from '../hooks/usePassAngle';
import type { PathEditor } from '../hooks/usePathEditor';

const SOURCES: PassAngleSource[] = ['planner', 'side', 'typed', 'line'];

export function PassAngleInputs({
  editor: { passAngle, headingForm },
}: {
  editor: PathEditor;
}): ReactElement {
  const { t } = useTranslation();
  const { source, lines } = passAngle;
  return (
    <>
      <SegmentedControl
        label={t('paths.angle.label')}
        hint={t(`paths.angle.hint.${source}`)}
        options={SOURCES.filter(
          value => value !== 'line' || lines.length > 0,
        ).map(value => ({
          value,
          label: t(`paths.angle.source.${value}`),
        }))}
        value={source}
        onChange={passAngle.setSource}
      />
      {source === 'typed' && (
        <NumberField
          control={headingForm.control}
          name="headingDeg"
          label={t('paths.editor.heading')}
          quantity="angle"
          schema={headingSchema}
        />
      )}
      {source === 'line' && (
        <Picker
          label={t('paths.path')}
          isLabelHidden
          options={lines.map(line => createPathOption(line, t))}
          value={passAngle.lineId}
          onChange={passAngle.selectLine}
        />
      )}
    </>
  );
}
