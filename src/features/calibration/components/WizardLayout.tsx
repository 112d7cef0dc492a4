import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '../../../shared/components/Screen';
import { createStyles } from '../../../shared/context/theme';

interface WizardLayoutProps extends PropsWithChildren {
  instruction: ReactNode;
  readings: ReactNode;
  footer: ReactNode;
}

/** `children` above the instruction, and the readings below it, or beside it in landscape. */
export function WizardLayout({
  instruction,
  readings,
  footer,
  children,
}: WizardLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen footer={footer}>
      <ScrollView contentContainerStyle={styles.content}>
        {children}
        <View style={styles.panes}>
          <View style={styles.pane}>{instruction}</View>
          <View style={styles.pane}>{readings}</View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing, isLandscape }) => ({
  content: { gap: spacing.md, padding: spacing.md },
  panes: { flexDirection: isLandscape ? 'row' : 'column', gap: spacing.md },
  pane: { gap: spacing.md, ...(isLandscape && { flex: 1 }) },
}));
