import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles } from '../context/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
}

/** Fills the space of absent content. `children` are its buttons. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <Column gap="md" style={styles.content}>
        <View style={styles.circle}>
          <Icon name={icon} size={48} color="accentText" />
        </View>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
        <Column>{children}</Column>
      </Column>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, scale }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  content: { width: '100%', maxWidth: 380 * scale },
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 96 * scale,
    height: 96 * scale,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
