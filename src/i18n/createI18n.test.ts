import { createI18n } from './createI18n';
import { LANGUAGES } from './languages';

test.each([
  ['fields.problem.tooLarge', '10 km', '6.2 mi'],
  ['planner.error.fieldTooLarge', '10 km', '6.2 mi'],
  ['planner.error.lineTooShort', '1 m', '3.3 ft'],
  ['planner.error.routeTooLong', '200 km', '124 mi'],
  ['import.error.tokyoDatum', '400 m', '1,312 ft'],
  ['import.notice.headingLine', '100 m', '328 ft'],
  ['import.notice.longSegment', '5 km', '3.1 mi'],
])('%s states %s or %s', (key, expectedMetric, expectedImperial) => {
  for (const language of LANGUAGES) {
    let unitSystem = 'metric';
    const { t } = createI18n(language, () => unitSystem);
    expect(t(key)).toContain(expectedMetric);
    unitSystem = 'imperial';
    expect(t(key)).toContain(expectedImperial);
  }
});
