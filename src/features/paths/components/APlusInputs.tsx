import { aPlusLengthSchema, headingSchema } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../../shared/forms/FieldRow';
import { NumberField } from '../../../shared/forms/NumberField';
import type { HeadingForm } from '../hooks/useHeadingForm';

export function APlusInputs({
  control,
}: Pick<HeadingForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldRow>
      <NumberField
        control={control}
        name="headingDeg"
        label={t('paths.editor.heading')}
        quantity="angle"
        schema={headingSchema}
      />
      <NumberField
        control={control}
        name="lengthM"
        label={t('paths.editor.length')}
        quantity="length"
        schema={aPlusLengthSchema}
      />
    </FieldRow>
  );
}
