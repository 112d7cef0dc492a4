import type { PropsWithChildren, ReactElement } from 'react';
import { createStyles } from '../context/theme';
import { Column } from './Stack';
import { Text } from './Text';

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.section}>
      <Text
        role="heading"
        variant="bodyStrong"
        color="accentText"
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.sm + spacing.xs, paddingTop: spacing.xs },
  title: { textTransform: 'uppercase', letterSpacing: 1 },
}));
