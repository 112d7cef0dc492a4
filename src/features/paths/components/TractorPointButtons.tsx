import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isSteerableFix } from '../../../services/terminal/terminalStatus';
import { Button } from '../../../shared/components/Button';
import { Row } from '../../../shared/components/Stack';
import { useFeedback } from '../../../shared/context/feedback';
import type { PathEditor } from '../hooks/usePathEditor';
import { roundHeadingDeg } from '../state/edgeHeadings';
import { CONTROL_POINT_COUNTS, CONTROL_POINT_NAMES } from '../state/pathDraft';

/** Places A or B at the tractor's position. */
export function TractorPointButtons({
  editor: { mode, state, dispatch, tractor, headingForm },
}: {
  editor: PathEditor;
}): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();

  function placePoint(index: number): void {
    const status = tractor.getStatus();
    if (!status || !isSteerableFix(status.fix)) {
      showToast(t('paths.editor.needsFix'), 'danger');
      void tractor.connect();
      return;
    }
    const { lat, lon, headingDeg } = status;
    headingForm.suggestValues({ headingDeg: roundHeadingDeg(headingDeg) });
    dispatch({ type: 'setPoint', index, position: { lat, lon } });
  }

  return (
    <Row>
      {CONTROL_POINT_NAMES.slice(0, CONTROL_POINT_COUNTS[mode]).map(
        (name, index) => (
          <Button
            key={name}
            isFlexible
            variant="secondary"
            icon="tractor"
            label={t('paths.editor.setPointHere', { name })}
            isDisabled={index > state.draft.controlPoints.length}
            onPress={() => placePoint(index)}
          />
        ),
      )}
    </Row>
  );
}
