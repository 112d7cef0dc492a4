import { pathModeSchema } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PATH_MODE_ICONS } from '../../../shared/fields/pathModes';
import { OptionDialog } from '../../../shared/forms/OptionDialog';

interface PathModeDialogProps {
  fieldId: string;
  onClose: () => void;
}

export function PathModeDialog({
  fieldId,
  onClose,
}: PathModeDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <OptionDialog
      title={t('paths.add')}
      options={pathModeSchema.options.map(mode => ({
        value: mode,
        label: t(mode === 'imported' ? 'paths.import' : `paths.mode.${mode}`),
        detail: t(`paths.modeHint.${mode}`),
        icon: PATH_MODE_ICONS[mode],
      }))}
      onSelect={mode =>
        mode === 'imported'
          ? navigation.navigate('Import', { fieldId })
          : navigation.navigate('PathEditor', { fieldId, mode })
      }
      onClose={onClose}
    />
  );
}
