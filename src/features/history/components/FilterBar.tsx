import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PERIOD_PRESETS,
  type PeriodPreset,
} from '../../../domain/history/period';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Picker } from '../../../shared/forms/Picker';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import {
  useFields,
  useMachines,
  useRecord,
} from '../../../shared/hooks/useRecords';
import { formatDateRange } from '../formatDateRange';
import type { HistoryFilter } from '../hooks/useHistoryFilter';
import { DateRangeDialog } from './DateRangeDialog';

interface RecordFilterProps {
  label: string;
  records: readonly { id: string; name: string }[] | undefined;
  recordId: string | undefined;
  onChange: (recordId: string | undefined) => void;
}

function RecordFilter({
  label,
  records = [],
  recordId,
  onChange,
}: RecordFilterProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: undefined, label: t('history.filter.all') },
    ...records.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Column isFlexible>
      <Picker
        label={label}
        options={options}
        value={recordId}
        onChange={onChange}
      />
    </Column>
  );
}

/** Spells out the active filters, which the narrow pickers truncate. */
function FilterSummary({ filter }: { filter: HistoryFilter }): ReactElement {
  const formatter = useFormatter();
  const { jobFilter, range } = filter;
  const machine = useRecord('machines', jobFilter.machineId).data;
  const field = useRecord('fields', jobFilter.fieldId).data;
  return (
    <Text variant="captionStrong" color="accentText">
      {[machine?.name, field?.name, range && formatDateRange(range, formatter)]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  );
}

function FilterPickers({ filter }: { filter: HistoryFilter }): ReactElement {
  const { t } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { jobFilter, period, range, setPeriod } = filter;
  return (
    <Row align="flex-start">
      <RecordFilter
        label={t('history.machine')}
        records={useMachines().data}
        recordId={jobFilter.machineId}
        onChange={filter.setMachineId}
      />
      <RecordFilter
        label={t('history.field')}
        records={useFields().data}
        recordId={jobFilter.fieldId}
        onChange={filter.setFieldId}
      />
      <Column isFlexible>
        <Picker<PeriodPreset | 'custom' | null>
          label={t('history.filter.date')}
          options={[
            { value: null, label: t('history.filter.all') },
            ...PERIOD_PRESETS.map(preset => ({
              value: preset,
              label: t(`history.period.${preset}`),
            })),
            { value: 'custom', label: t('history.period.custom') },
          ]}
          value={typeof period === 'string' ? period : range && 'custom'}
          onChange={value =>
            value === 'custom' ? setIsCalendarOpen(true) : setPeriod(value)
          }
        />
      </Column>
      {isCalendarOpen && (
        <DateRangeDialog
          initialRange={range}
          onSelect={setPeriod}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Row>
  );
}

export function FilterBar({ filter }: { filter: HistoryFilter }): ReactElement {
  return (
    <>
      <FilterPickers filter={filter} />
      {filter.isActive && <FilterSummary filter={filter} />}
    </>
  );
}
