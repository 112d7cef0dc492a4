import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { createStyles, useTheme } from '../../../shared/context/theme';

const ICON_SIZE = 28;
/** A finger that slides this far off the button in a shaking cab still presses it. */
const PRESS_RETENTION_OFFSET = 48;

interface ControlButtonProps {
  tone: 'success' | 'warning' | 'fault';
  icon: IconName;
  label: string;
  isEnabled: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** A 64-point drive control. Only a control that applies has a colour. */
export function ControlButton({
  tone,
  icon,
  label,
  isEnabled,
  isLoading,
  onPress,
}: ControlButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const enabledColor = tone === 'fault' ? 'onFault' : 'onStatus';
  const color = isEnabled ? enabledColor : 'secondaryText';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={!isEnabled || isLoading}
      pressRetentionOffset={
        tone === 'warning' ? PRESS_RETENTION_OFFSET : undefined
      }
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isEnabled && {
          backgroundColor: colors[tone],
          borderColor: colors[tone],
        },
        (pressed || !isEnabled) && styles.dimmed,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color={color} />
      )}
      <Text
        variant="subheading"
        color={color}
        isCentered
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, scale }) => ({
  button: {
    flex: 1,
    minHeight: sizes.driveControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  spinner: { height: ICON_SIZE * scale },
  dimmed: { opacity: 0.65 },
}));
