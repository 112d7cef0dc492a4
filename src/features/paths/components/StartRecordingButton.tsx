import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { useAction } from '../../../shared/hooks/useAction';
import type { PathEditor } from '../hooks/usePathEditor';

export function StartRecordingButton({
  editor: { state, tractor, recording },
}: {
  editor: PathEditor;
}): ReactElement {
  const { t } = useTranslation();
  const { line, options } = state.draft;
  const source = tractor.createSource('centre');
  const start = useAction(() => recording.recorder.start(source!, { options }));
  if (!source) {
    return <Banner tone="info" message={t('fields.recording.needsMachine')} />;
  }
  const isFirst = line.length === 0;
  return (
    <Button
      isLarge={isFirst}
      variant={isFirst ? 'primary' : 'secondary'}
      icon="record-circle-outline"
      label={t(isFirst ? 'fields.recording.start' : 'paths.editor.recordAgain')}
      isDisabled={recording.status === 'loading'}
      onPress={start.run}
    />
  );
}
