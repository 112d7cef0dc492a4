import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function translateIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === '' || issue.input === null || issue.input === undefined) {
    return t('common.validation.required');
  }
  if (issue.code === 'too_small' && issue.origin === 'string') {
    return t('common.validation.minLength', { min: issue.minimum });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return t('common.validation.maxLength', { max: issue.maximum });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return t('common.validation.email');
  }
  return t('common.validation.invalid');
}

/** A form validated by `schema`, with errors in the user's language. */
export function useZodForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  // `useForm` mutates one object, so code memoised on it would miss a new `formState`.
  'use no memo';
  const { t } = useTranslation();
  const form = useForm<Values>({
    resolver: zodResolver(schema, { error: issue => translateIssue(issue, t) }),
    defaultValues,
  });
  const { formState } = form;
  return useMemo(() => ({ ...form, formState }), [form, formState]);
}
