import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../context/theme';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface HeaderProps extends PropsWithChildren {
  title: string;
  onBack?: () => void;
}

/** The title bar of a screen. `children` are its trailing actions. */
export function Header({ title, onBack, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="none" style={styles.header}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <Text
        role="heading"
        variant={onBack ? 'subheading' : 'heading'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  header: {
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: {
    flex: 1,
    paddingHorizontal: spacing.md - spacing.xs,
    marginVertical: spacing.xs,
  },
}));
