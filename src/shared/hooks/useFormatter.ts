import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { usePreferencesStore } from '../context/preferences';
import { createFormatter, type Formatter } from '../utils/formatter';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const preferences = useStore(usePreferencesStore());
  return useMemo(() => createFormatter(preferences, t), [preferences, t]);
}
