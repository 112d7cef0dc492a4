import { nameSchema } from '@furrowline/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { TextField } from '../forms/TextField';
import { useZodForm } from '../forms/useZodForm';
import { useAction } from '../hooks/useAction';
import { useDiscardConfirmation } from '../hooks/useUnsavedChangesGuard';

const nameFormSchema = z.object({ name: nameSchema });

interface NameDialogProps {
  title: string;
  initialName: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameDialog({
  title,
  initialName,
  onSave,
  onClose,
}: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(nameFormSchema, { name: initialName });
  const { isDirty } = form.formState;
  const confirmDiscard = useDiscardConfirmation();
  const save = useAction(
    form.handleSubmit(({ name }) =>
      onSave(name).catch(error => {
        // The dialog covers the toast.
        form.setError('name', { message: t('common.actionFailed') });
        throw error;
      }),
    ),
  );

  async function closeDialog(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Dialog title={title} onClose={closeDialog}>
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => save.run()}
      />
      <Button
        label={t('common.save')}
        isLoading={save.isPending}
        onPress={save.run}
      />
    </Dialog>
  );
}
