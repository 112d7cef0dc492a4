import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../context/theme';
import { Icon, type IconName } from './Icon';

/** The leading icon of a card. */
export function IconTile({ icon }: { icon: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={28} color="accentText" />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
