import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../constants/theme';
import { createStyles, useTheme } from '../context/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

const TONES = {
  info: ['card', 'text', 'information-outline'],
  success: ['success', 'onStatus', 'check-circle'],
  warning: ['warning', 'onStatus', 'alert'],
  danger: ['fault', 'onFault', 'alert-octagon'],
} as const satisfies Record<string, [ColorName, ColorName, IconName]>;

export interface BannerProps {
  tone: keyof typeof TONES;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: ButtonProps;
  onDismiss?: () => void;
  /** Spans the screen edge to edge, without rounded corners. */
  isFullWidth?: boolean;
  testID?: string;
}

export function Banner({
  tone,
  title,
  message,
  icon,
  action,
  onDismiss,
  isFullWidth,
  testID,
}: BannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [background, foreground, defaultIcon] = TONES[tone];
  return (
    <Row
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[
        styles.banner,
        !isFullWidth && styles.rounded,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon ?? defaultIcon} color={foreground} />
      <Row isFlexible isWrapping>
        <Column gap="none" style={styles.text}>
          {!!title && (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          )}
          {!!message && (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          )}
        </Column>
        {action && <Button variant="secondary" {...action} />}
      </Row>
      {onDismiss && (
        <IconButton
          icon="close"
          color={foreground}
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ spacing, radii, scale }) => ({
  banner: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  rounded: { borderRadius: radii.card },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 170 * scale },
}));
