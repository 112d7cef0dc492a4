import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import type { TFunction } from 'i18next';
import {
  formatNumber,
  selectUnit,
  type Quantity,
  type Unit,
} from '../../domain/units/units';
import type { Preferences } from '../../store/preferencesStore';

const DATE_FORMATS = {
  en: { locale: enGB, pattern: 'EEE d MMM yyyy' },
  ja: { locale: ja, pattern: 'yyyy年M月d日(EEE)' },
  ko: { locale: ko, pattern: 'yyyy년 M월 d일 (EEE)' },
};

/** Japan and Korea share these units, and each writes them in its own script. */
const AREA_SUFFIXES: Record<
  Preferences['language'],
  Partial<Record<Preferences['areaUnit'], string>>
> = {
  en: {},
  ja: { tan: '反', pyeong: '坪' },
  ko: { tan: '단보', pyeong: '평' },
};

const MISSING_VALUE = '–';

type DateValue = string | number | Date;
/** A missing value is formatted as a dash. */
type OptionalNumber = number | null | undefined;

/** Formats every quantity and date that the app shows, in the user's units and language. */
export interface Formatter {
  getUnit(quantity: Quantity): Unit;
  /** `value` is in the stored unit of `quantity`. */
  formatQuantity(quantity: Quantity, value: OptionalNumber): string;
  /** Like `formatQuantity`, without the unit, which is that of `getUnit`. */
  formatValue(quantity: Quantity, value: OptionalNumber): string;
  formatDuration(durationMs: OptionalNumber): string;
  formatDate(date: DateValue): string;
  formatTime(date: DateValue): string;
  formatDateTime(date: DateValue): string;
}

export function createFormatter(
  preferences: Preferences,
  t: TFunction,
): Formatter {
  const { locale, pattern } = DATE_FORMATS[preferences.language];
  const areaSuffix = AREA_SUFFIXES[preferences.language][preferences.areaUnit];

  function getUnit(quantity: Quantity, value?: number): Unit {
    const unit = selectUnit(quantity, preferences, value);
    return quantity === 'area' && areaSuffix
      ? { ...unit, suffix: areaSuffix }
      : unit;
  }

  return {
    getUnit,
    formatQuantity(quantity, value) {
      if (typeof value !== 'number') {
        return MISSING_VALUE;
      }
      const unit = getUnit(quantity, value);
      return formatNumber(value, unit) + unit.suffix;
    },
    formatValue: (quantity, value) =>
      typeof value === 'number'
        ? formatNumber(value, getUnit(quantity))
        : MISSING_VALUE,
    formatDuration(durationMs) {
      if (typeof durationMs !== 'number') {
        return MISSING_VALUE;
      }
      const seconds = Math.round(durationMs / 1000);
      if (seconds < 60) {
        return t('common.duration.seconds', { seconds });
      }
      const totalMinutes = Math.round(seconds / 60);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      return hours > 0
        ? t('common.duration.hoursMinutes', { hours, minutes })
        : t('common.duration.minutes', { minutes });
    },
    formatDate: date => format(date, pattern, { locale }),
    formatTime: date => format(date, 'HH:mm'),
    formatDateTime: date => format(date, `${pattern} HH:mm`, { locale }),
  };
}
