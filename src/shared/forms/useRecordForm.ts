import { useEffect, useRef } from 'react';
import type {
  DefaultValues,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { useZodForm } from './useZodForm';

/** A form whose unedited inputs follow `storedValues`, so that saving it reverts no edit from another device. */
export function useRecordForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  storedValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  const form = useZodForm(schema, storedValues);
  const { reset } = form;
  const appliedValues = useRef(storedValues);
  useEffect(() => {
    if (!shallow(storedValues, appliedValues.current)) {
      appliedValues.current = storedValues;
      reset(storedValues, {
        keepDirtyValues: true,
        keepErrors: true,
        keepIsSubmitted: true,
      });
    }
  }, [reset, storedValues]);
  return form;
}
