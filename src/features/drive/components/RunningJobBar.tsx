import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { useServices } from '../../../shared/context/services';
import { createStyles } from '../../../shared/context/theme';
import { useDriveState } from '../hooks/useDriveState';

/** Keeps Pause one tap away while steering goes on behind another screen. */
export function RunningJobBar({
  onOpenDrive,
}: {
  onOpenDrive?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { jobController } = useServices();
  const cueKind = useDriveState(state => state.guidance?.cue?.kind);
  const detail = useDriveState(({ passNumber, passCount }) => ({
    passNumber,
    passCount,
  }));
  const summary = (
    <Row isFlexible>
      <Icon name="steering" size={28} color="successText" />
      <Column isFlexible gap="none">
        <Text variant="bodyStrong" numberOfLines={1}>
          {t(cueKind ? `job.cue.${cueKind}` : 'drive.banner.steering')}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {t('drive.banner.pass', detail)}
        </Text>
      </Column>
    </Row>
  );
  return (
    <Row style={styles.bar} testID="running-job-bar">
      {onOpenDrive ? (
        <Touchable
          aria-label={t('drive.banner.open')}
          onPress={() => onOpenDrive()}
          style={styles.link}
        >
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      <Button
        isLarge
        variant="warning"
        icon="pause"
        label={t('drive.pause')}
        onPress={jobController.pause}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    padding: spacing.xs,
    paddingLeft: spacing.md,
    backgroundColor: colors.card,
  },
  link: { flex: 1, alignSelf: 'stretch', flexDirection: 'row' },
}));
