import {
  aPlusLengthSchema,
  headingSchema,
  type Field,
  type Path,
} from '@furrowline/contracts';
import { useEffect, useMemo, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useZodForm } from '../../../shared/forms/useZodForm';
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
}

/** The typed heading and length of an A+ line, or the typed pass angle of a generated path. */
export function useHeadingForm(field: Field, path: Path | null): HeadingForm {
  const [suggestion] = useState(() => suggestAPlusValues(field.boundary));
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

  return {
    control,
    values: useMemo(
      () => headingFormSchema.safeParse({ headingDeg, lengthM }).data ?? null,
      [headingDeg, lengthM],
    ),
    isDirty,
    suggestValues(values) {
      for (const name of ['headingDeg', 'lengthM'] as const) {
        if (!path && !dirtyFields[name] && !touchedFields[name]) {
          resetField(name, { defaultValue: values[name] });
        }
      }
    },
  };
}
