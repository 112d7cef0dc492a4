import type { Field } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { useExportField } from '../../../shared/export/useExport';
import { OptionDialog } from '../../../shared/forms/OptionDialog';
import { useAction } from '../../../shared/hooks/useAction';
import { useRunningJobGuard } from '../hooks/useRunningJobGuard';

export function FieldHeaderActions({ field }: { field: Field }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const { requestConfirmation } = useFeedback();
  const checkNotInUse = useRunningJobGuard(field.id);
  const exportField = useExportField();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const deleteField = useAction(async () => {
    const isConfirmed =
      checkNotInUse() &&
      (await requestConfirmation({
        title: t('fields.delete.title', { name: field.name }),
        message: t('fields.delete.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await database.fields.delete(field.id);
      navigation.goBack();
    }
  });
  const commands = {
    edit: () =>
      checkNotInUse() &&
      navigation.navigate('FieldEditor', { fieldId: field.id }),
    export: () => exportField.run(field),
    delete: deleteField.run,
  };

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('fields.edit')}
        onPress={commands.edit}
      />
      <IconButton
        icon="dots-vertical"
        label={t('fields.detail.menu')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <OptionDialog<keyof typeof commands>
          title={field.name}
          options={[
            {
              value: 'export',
              label: t('fields.detail.export'),
              icon: 'share-variant-outline',
            },
            {
              value: 'delete',
              label: t('fields.delete.action'),
              icon: 'trash-can-outline',
            },
          ]}
          onSelect={name => commands[name]()}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
