import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../../shared/components/Screen';
import { createStyles, useTheme } from '../../../shared/context/theme';

interface WizardLayoutProps extends PropsWithChildren {
  steps: ReactNode;
  instruction: ReactNode;
  readings: ReactNode;
  footer: ReactNode;
}

/** `steps` and `children` above the instruction, and the readings below it, or beside it in landscape. */
export function WizardLayout({
  steps,
  instruction,
  readings,
  footer,
  children,
}: WizardLayoutProps): ReactElement {
  const styles = useStyles();
  const { isShort } = useTheme();
  return (
    <Screen footer={footer}>
      <ScrollView contentContainerStyle={styles.content}>
        {!isShort && steps}
        {children}
        <View style={styles.panes}>
          <View style={styles.pane}>{instruction}</View>
          <View style={styles.pane}>
            {isShort && steps}
            {readings}
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing, isLandscape, isShort }) => ({
  content: { gap: spacing.md, padding: spacing.md },
  panes: {
    flexDirection: isLandscape ? 'row' : 'column',
    alignItems: isShort ? 'flex-start' : 'stretch',
    gap: spacing.md,
  },
  pane: { gap: spacing.md, ...(isLandscape && { flex: 1 }) },
}));
