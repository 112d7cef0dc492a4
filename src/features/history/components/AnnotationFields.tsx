import { workTypeSchema } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../shared/components/Section';
import { Picker } from '../../../shared/forms/Picker';
import { TextField } from '../../../shared/forms/TextField';
import type { JobAnnotation } from '../hooks/useJobActions';

export function AnnotationFields({
  control,
}: {
  control: Control<JobAnnotation>;
}): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'workType' });
  return (
    <Section title={t('export.jobListName')}>
      <Picker
        label={t('history.workType')}
        options={[
          { value: null, label: t('history.noWorkType') },
          ...workTypeSchema.options.map(value => ({
            value,
            label: t(`machines.workType.${value}`),
          })),
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      <TextField
        control={control}
        name="note"
        label={t('history.note')}
        placeholder={t('history.notePlaceholder')}
        multiline
      />
    </Section>
  );
}
