import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateRange } from '../../../domain/history/period';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { createStyles } from '../../../shared/context/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';

/** Enough for any month, so that the grid keeps its height. */
const WEEK_COUNT = 6;

interface MonthGridProps {
  /** The first day of the month. */
  month: Date;
  range: DateRange | null;
  todayMs: number;
  onPressDay: (day: Date) => void;
}

export function MonthGrid({
  month,
  range,
  todayMs,
  onPressDay,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const weekdayNames = t('history.calendar.weekdays').split(' ');

  function renderDay(dayIndex: number): ReactElement {
    const day = addDays(startOfWeek(month), dayIndex);
    const isSelected = !!range && day >= range.firstDay && day <= range.lastDay;
    return day.getMonth() === month.getMonth() ? (
      <Touchable
        key={dayIndex}
        aria-label={formatDate(day)}
        aria-selected={isSelected}
        onPress={() => onPressDay(day)}
        style={[
          styles.day,
          isSameDay(day, todayMs) && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
          {day.getDate()}
        </Text>
      </Touchable>
    ) : (
      <View key={dayIndex} style={styles.day} />
    );
  }

  return (
    <>
      <Row gap="none">
        {weekdayNames.map(name => (
          <Text
            key={name}
            variant="label"
            color="secondaryText"
            isCentered
            style={styles.weekday}
          >
            {name}
          </Text>
        ))}
      </Row>
      {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {weekdayNames.map((_name, index) =>
            renderDay(weekIndex * weekdayNames.length + index),
          )}
        </Row>
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  weekday: { flex: 1 },
  day: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.background,
    borderRadius: radii.card,
  },
  today: { borderColor: colors.accentText },
  selected: { backgroundColor: colors.primary },
}));
