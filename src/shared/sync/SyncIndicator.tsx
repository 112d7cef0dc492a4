import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles } from '../context/theme';
import { useSyncSummary } from './useSyncSummary';

const MAX_SHOWN_COUNT = 99;

/** The header's view of the sync state. It opens the details. */
export function SyncIndicator(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { phase, title, icon, color, unsentCount } = useSyncSummary();
  const label =
    unsentCount > 0
      ? t('sync.indicatorWithCount', { title, count: unsentCount })
      : t('sync.indicator', { title });
  return (
    <Touchable
      aria-label={label}
      testID="sync-indicator"
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.indicator}
    >
      <Icon
        name={icon}
        size={24}
        color={phase === 'synced' ? 'secondaryText' : color}
      />
      {unsentCount > 0 && (
        <Text variant="captionStrong" color={color}>
          {unsentCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unsentCount}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  indicator: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
