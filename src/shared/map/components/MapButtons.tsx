import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { createStyles } from '../../context/theme';
import { useParentMap } from '../mapContext';

/** The right column of round buttons. It wraps into a second column where the map is short. */
export function MapButtons({
  canFit,
  children,
}: PropsWithChildren<{ canFit: boolean }>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { zoomBy, setCameraMode } = useParentMap();
  return (
    <View style={styles.column}>
      <IconButton
        variant="map"
        icon="plus"
        label={t('map.zoomIn')}
        onPress={() => zoomBy(1)}
      />
      <IconButton
        variant="map"
        icon="minus"
        label={t('map.zoomOut')}
        onPress={() => zoomBy(-1)}
      />
      {canFit && (
        <IconButton
          variant="map"
          icon="fit-to-screen-outline"
          label={t('map.fit')}
          onPress={() => setCameraMode('fit')}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  column: {
    position: 'absolute',
    top: 0,
    right: spacing.sm,
    bottom: spacing.sm,
    left: 0,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
