import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import { createStyles } from '../context/theme';

interface StepIndicatorProps {
  labels: readonly string[];
  activeIndex: number;
}

/** The numbered steps of pairing and calibration. */
export function StepIndicator({
  labels,
  activeIndex,
}: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      align="flex-start"
      aria-label={t('terminal.step', {
        number: activeIndex + 1,
        total: labels.length,
        label: labels[activeIndex],
      })}
    >
      {labels.map((label, index) => {
        const isActive = index === activeIndex;
        const isDone = index < activeIndex;
        return (
          <Column key={label} isFlexible align="center" gap="xs">
            <View
              style={[
                styles.circle,
                isActive && styles.active,
                isDone && styles.done,
              ]}
            >
              {isDone ? (
                <Icon name="check-bold" size={18} color="onStatus" />
              ) : (
                <Text
                  variant="bodyStrong"
                  color={isActive ? 'onPrimary' : 'secondaryText'}
                >
                  {index + 1}
                </Text>
              )}
            </View>
            <Text
              variant="captionStrong"
              color={isActive ? 'text' : 'secondaryText'}
              isCentered
            >
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  circle: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.primary },
  done: { borderColor: colors.success, backgroundColor: colors.success },
}));
