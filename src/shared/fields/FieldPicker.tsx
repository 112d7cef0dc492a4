import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Picker } from '../forms/Picker';
import { useFormatter } from '../hooks/useFormatter';
import { useFields } from '../hooks/useRecords';

interface FieldPickerProps {
  fieldId: string | null | undefined;
  onChange: (fieldId: string) => void;
  isDisabled?: boolean;
}

export function FieldPicker({
  fieldId,
  ...pickerProps
}: FieldPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fields = useFields().data;
  const options = useMemo(
    () =>
      (fields ?? []).map(field => ({
        value: field.id,
        label: field.name,
        detail: formatter.formatQuantity('area', field.areaHa),
      })),
    [fields, formatter],
  );
  return (
    <Picker
      {...pickerProps}
      label={t('fields.field')}
      options={options}
      value={fieldId ?? undefined}
    />
  );
}
