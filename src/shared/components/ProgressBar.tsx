import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { createStyles } from '../context/theme';

interface ProgressBarProps {
  /** Completed share, within 0..1. */
  ratio: number;
  /** Accessibility label. */
  label: string;
}

export function ProgressBar({ ratio, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Progress
      value={Math.round(ratio * 100)}
      aria-label={label}
      style={styles.track}
    >
      <ProgressFilledTrack style={styles.track} />
    </Progress>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  track: { height: spacing.sm, borderRadius: radii.pill },
}));
