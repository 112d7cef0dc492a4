import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { DateRange } from '../../../domain/history/period';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { IconButton } from '../../../shared/components/IconButton';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { createStyles, useTheme } from '../../../shared/context/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { formatDateRange } from '../formatDateRange';
import { useTodayMs } from '../hooks/useTodayMs';
import { FullScreenDialog } from './FullScreenDialog';
import { MonthGrid } from './MonthGrid';

interface DateRangeDialogProps {
  initialRange: DateRange | null;
  onSelect: (range: DateRange) => void;
  onClose: () => void;
}

/** A calendar on which one tap selects a day and a second extends it to a range. */
export function DateRangeDialog({
  initialRange,
  onSelect,
  onClose,
}: DateRangeDialogProps): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const todayMs = useTodayMs();
  const Frame = useTheme().isTablet ? Dialog : FullScreenDialog;
  const [month, setMonth] = useState(() =>
    startOfMonth(initialRange?.firstDay ?? todayMs),
  );
  const [endDays, setEndDays] = useState(
    initialRange ? [initialRange.firstDay, initialRange.lastDay] : [],
  );
  const range =
    endDays.length > 0
      ? { firstDay: min(endDays), lastDay: max(endDays) }
      : null;

  function applyRange(): void {
    if (range) {
      onSelect(range);
      onClose();
    }
  }

  return (
    <Frame title={t('history.calendar.title')} onClose={onClose}>
      <ScrollView style={styles.calendar}>
        <Row justify="space-between">
          <IconButton
            icon="chevron-left"
            label={t('history.calendar.previousMonth')}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <Text variant="bodyStrong">
            {month.toLocaleDateString(i18n.language, {
              year: 'numeric',
              month: 'long',
            })}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('history.calendar.nextMonth')}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </Row>
        <MonthGrid
          month={month}
          range={range}
          todayMs={todayMs}
          onPressDay={day =>
            setEndDays(endDays.length === 1 ? [...endDays, day] : [day])
          }
        />
      </ScrollView>
      <Text
        role="status"
        variant="captionStrong"
        color={range ? 'accentText' : 'secondaryText'}
        isCentered
      >
        {range ? formatDateRange(range, formatter) : t('history.calendar.hint')}
      </Text>
      <Button
        label={t('history.calendar.apply')}
        isDisabled={!range}
        onPress={applyRange}
      />
    </Frame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Seven touch targets need more width than the dialog's padding leaves on a small phone.
  calendar: { marginHorizontal: -spacing.xs },
}));
