import { StackActions, useNavigation } from '@react-navigation/native';
import { usePlatform } from '../context/platform';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { waitForPaint } from '../utils/waitForPaint';
import type { Recording } from './recording/useRecording';

/**
 * Asks before an editor is left with changes or a recording. Returns the
 * function that closes it after a save and shows the field.
 */
export function useEditorExit(
  hasChanges: boolean,
  { recorder, header }: Recording,
): (fieldId: string) => void {
  const navigation = useNavigation();
  const { crashReporter } = usePlatform();
  const discardRecording = (): Promise<void> =>
    recorder.discard().catch(crashReporter.captureError);
  const disableGuard = useUnsavedChangesGuard(
    hasChanges || header !== null,
    discardRecording,
  );
  return fieldId => {
    disableGuard();
    navigation.dispatch(StackActions.popTo('FieldDetail', { fieldId }));
    void waitForPaint().then(discardRecording);
  };
}
