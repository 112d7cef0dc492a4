import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AREA_UNIT_NAMES, UNIT_SYSTEMS } from '../../../domain/units/units';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/languages';
import { Section } from '../../../shared/components/Section';
import { usePreferencesStore } from '../../../shared/context/preferences';
import { SegmentedControl } from '../../../shared/forms/SegmentedControl';
import { createFormatter } from '../../../shared/utils/formatter';
import { THEME_NAMES } from '../../../store/preferencesStore';

export function PreferenceSections(): ReactElement {
  const { t } = useTranslation();
  const store = usePreferencesStore();
  const preferences = useStore(store);
  return (
    <>
      <Section title={t('settings.display')}>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={preferences.language}
          onChange={language => store.setState({ language })}
        />
        <SegmentedControl
          label={t('settings.theme')}
          options={THEME_NAMES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
            icon: value === 'dark' ? 'weather-night' : 'white-balance-sunny',
          }))}
          value={preferences.theme}
          onChange={theme => store.setState({ theme })}
        />
      </Section>
      <Section title={t('settings.units')}>
        <SegmentedControl
          label={t('settings.unitSystem')}
          options={UNIT_SYSTEMS.map(value => ({
            value,
            label: t(`settings.unitSystems.${value}`),
          }))}
          value={preferences.unitSystem}
          onChange={unitSystem => store.setState({ unitSystem })}
        />
        <SegmentedControl
          label={t('settings.areaUnit')}
          hint={t(`settings.areaUnits.${preferences.areaUnit}`)}
          options={AREA_UNIT_NAMES.map(value => ({
            value,
            label: createFormatter({ ...preferences, areaUnit: value }, t)
              .getUnit('area')
              .suffix.trim(),
          }))}
          value={preferences.areaUnit}
          onChange={areaUnit => store.setState({ areaUnit })}
        />
      </Section>
    </>
  );
}
