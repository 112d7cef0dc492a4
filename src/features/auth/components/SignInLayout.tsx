import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../i18n/languages';
import { Logo } from '../../../shared/components/Logo';
import { Screen } from '../../../shared/components/Screen';
import { Column } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import {
  usePreference,
  usePreferencesStore,
} from '../../../shared/context/preferences';
import { createStyles } from '../../../shared/context/theme';
import { SegmentedControl } from '../../../shared/forms/SegmentedControl';

/** The brand above the form, or beside it in landscape, with the language choice below. */
export function SignInLayout({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const preferences = usePreferencesStore();
  return (
    <Screen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column align="center" gap="xs" style={styles.column}>
          <Logo size={64} />
          <Text role="heading" variant="title">
            Furrowline
          </Text>
          <Text color="secondaryText" isCentered>
            {t('auth.signIn.tagline')}
          </Text>
        </Column>
        <Column gap="md" style={styles.column}>
          {children}
          <SegmentedControl
            label={t('auth.signIn.language')}
            isLabelHidden
            options={LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            }))}
            value={usePreference('language')}
            onChange={language => preferences.setState({ language })}
          />
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing, scale, isLandscape }) => ({
  content: {
    flexGrow: 1,
    flexDirection: isLandscape ? 'row' : 'column',
    alignItems: 'center',
    justifyContent: isLandscape ? 'space-evenly' : 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  column: {
    width: '100%',
    maxWidth: 380 * scale,
    flexShrink: isLandscape ? 1 : 0,
  },
}));
