import {
  aPlusLengthSchema,
  headingSchema,
  type Field,
  type LatLon,
  type Path,
} from '@furrowline/contracts';
import { useEffect, useMemo, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { suggestAPlusValues } from '../state/edgeHeadings';
import type { APlusValues } from '../state/pathDraft';

const headingFormSchema = z.object({
  headingDeg: headingSchema,
  lengthM: aPlusLengthSchema,
});

export interface HeadingForm {
  control: Control<APlusValues>;
  /** Null while an input is invalid. */
  values: APlusValues | null;
  isDirty: boolean;
  /** Leaves saved values, and those that the user has typed, unchanged. */
  suggestValues: (values: Partial<APlusValues>) => void;
  /** Suggests the values of a line from `pointA` into the field. */
  suggestLine: (pointA: LatLon) => void;
}

/** The typed heading and length of an A+ line, or the typed pass angle of a generated path. */
export function useHeadingForm(field: Field, path: Path | null): HeadingForm {
  const lengthStepM = useFormatter().getUnit('length').size;
  const [suggestion] = useState(() =>
    suggestAPlusValues(field.boundary, lengthStepM),
  );
  const { control, trigger, resetField, formState } = useZodForm(
    headingFormSchema,
    {
      headingDeg:
        path?.headingDeg ??
        path?.options.passHeadingDeg ??
        suggestion.headingDeg,
      lengthM: path?.lengthM ?? suggestion.lengthM,
    },
  );
  const { headingDeg, lengthM } = useWatch({ control });
  const { isDirty, dirtyFields, touchedFields } = formState;

  // The preview follows each keystroke, so the errors do too.
  useEffect(() => {
    void trigger();
  }, [trigger, headingDeg, lengthM]);

  function suggestValues(values: Partial<APlusValues>): void {
    for (const name of ['headingDeg', 'lengthM'] as const) {
      if (!path && !dirtyFields[name] && !touchedFields[name]) {
        resetField(name, { defaultValue: values[name] });
      }
    }
  }

  return {
    control,
    values: useMemo(
      () => headingFormSchema.safeParse({ headingDeg, lengthM }).data ?? null,
      [headingDeg, lengthM],
    ),
    isDirty,
    suggestValues,
    suggestLine: pointA =>
      suggestValues(suggestAPlusValues(field.boundary, lengthStepM, pointA)),
  };
}
