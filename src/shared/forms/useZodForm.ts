import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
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
  const { t } = useTranslation();
  return useForm<Values>({
    resolver: zodResolver(schema, { error: issue => translateIssue(issue, t) }),
    defaultValues,
  });
}
