import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { blockSecondTap } from '../../../shared/components/DoubleTapGuard';
import { IconButton } from '../../../shared/components/IconButton';
import { Row } from '../../../shared/components/Stack';
import { NudgeControls } from './NudgeControls';
import { PassControls } from './PassControls';

const GROUPS = ['nudge', 'passes'] as const;

/** Shows the nudge or the pass controls, so that the map keeps its room. */
export function JobAdjustments({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [group, setGroup] = useState<(typeof GROUPS)[number]>('nudge');
  // A button that moves the line appears in place of Adjust.
  useLayoutEffect(() => blockSecondTap(), []);
  return (
    <>
      <Row>
        {GROUPS.map(name => (
          <Button
            key={name}
            isFlexible
            variant={name === group ? 'primary' : 'secondary'}
            label={t(`drive.${name}.title`)}
            onPress={() => setGroup(name)}
          />
        ))}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      {group === 'nudge' ? <NudgeControls /> : <PassControls />}
    </>
  );
}
