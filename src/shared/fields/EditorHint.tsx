import type { ReactElement } from 'react';
import { Icon } from '../components/Icon';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { createStyles } from '../context/theme';

interface EditorHintProps {
  text: string;
  isError?: boolean;
}

/** Says what to do next on the map. It reserves two lines, so that the panel keeps its height between steps. */
export function EditorHint({ text, isError }: EditorHintProps): ReactElement {
  const styles = useStyles();
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      aria-live="polite"
      style={styles.row}
    >
      <Icon
        name={isError ? 'alert-octagon' : 'information-outline'}
        color={isError ? 'dangerText' : 'mapAccent'}
      />
      <Text
        variant={isError ? 'captionStrong' : 'caption'}
        color={isError ? 'dangerText' : 'text'}
      >
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ typography }) => ({
  row: { minHeight: 2 * typography.caption.lineHeight! },
}));
