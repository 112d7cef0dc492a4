import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findLargestRectangle, PlanningError } from '../../../domain/planner';
import { runTask } from '../../../domain/tasks';
import { Button } from '../../../shared/components/Button';
import { useFeedback } from '../../../shared/context/feedback';
import { useAction } from '../../../shared/hooks/useAction';
import type { PathEditor } from '../hooks/usePathEditor';

export function LargestRectangleButton({
  editor: { field, dispatch },
}: {
  editor: PathEditor;
}): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const findRectangle = useAction(async () => {
    try {
      const positions = await runTask(findLargestRectangle(field));
      dispatch({ type: 'setPoints', positions });
    } catch (error) {
      if (!(error instanceof PlanningError)) {
        throw error;
      }
      showToast(t(`planner.error.${error.code}`), 'danger');
    }
  });
  return (
    <Button
      variant="secondary"
      icon="arrow-expand-all"
      label={t('paths.editor.largestRectangle')}
      isLoading={findRectangle.isPending}
      onPress={findRectangle.run}
    />
  );
}
