import { StackActions, useNavigation } from '@react-navigation/native';
import { usePlatform } from '../context/platform';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import type { Recording } from './recording/useRecording';

/**
 * Asks before an editor is left with changes or a recording. Returns the
 * function that closes it after a save and shows the field.
 */
export function useEditorExit(
  hasChanges: boolean,
  { recorder, header }: Recording,
): (fieldId: string) => Promise<void> {
  const navigation = useNavigation();
  const { crashReporter } = usePlatform();
  const discardRecording = (): Promise<void> =>
    recorder.discard().catch(crashReporter.captureError);
  const disableGuard = useUnsavedChangesGuard(
    hasChanges || header !== null,
    discardRecording,
  );
  return async fieldId => {
    await discardRecording();
    disableGuard();
    navigation.dispatch(StackActions.popTo('FieldDetail', { fieldId }));
  };
}
