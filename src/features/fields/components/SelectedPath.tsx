import type { Field, Path } from '@furrowline/contracts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/IconButton';
import { IconTile } from '../../../shared/components/IconTile';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useFeedback } from '../../../shared/context/feedback';
import { useServices } from '../../../shared/context/services';
import { PathExportDialog } from '../../../shared/export/PathExportDialog';
import { NameDialog } from '../../../shared/fields/NameDialog';
import { PATH_MODE_ICONS } from '../../../shared/fields/pathModes';
import { PlanningBanner } from '../../../shared/fields/PlanningBanner';
import { RouteSummary } from '../../../shared/fields/RouteSummary';
import type { RoutePreview } from '../../../shared/fields/useRoutePreview';
import { OptionDialog } from '../../../shared/forms/OptionDialog';
import { useAction } from '../../../shared/hooks/useAction';
import { useRunningJobGuard } from '../hooks/useRunningJobGuard';

interface SelectedPathProps {
  field: Field;
  path: Path;
  preview: RoutePreview;
  onOpenMenu: () => void;
}

/** The path that the map previews, with its figures and its menu. */
export function SelectedPath({
  field,
  path,
  preview,
  onOpenMenu,
}: SelectedPathProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const { requestConfirmation } = useFeedback();
  const checkNotInUse = useRunningJobGuard(path.id);
  const [dialog, setDialog] = useState<'menu' | 'rename' | 'export' | null>(
    null,
  );
  const closeDialog = (): void => setDialog(null);

  const deletePath = useAction(async () => {
    const isConfirmed =
      checkNotInUse() &&
      (await requestConfirmation({
        title: t('paths.delete.title', { name: path.name }),
        message: t('paths.delete.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await database.paths.delete(path.id);
    }
  });
  const commands = {
    edit: () =>
      checkNotInUse() &&
      navigation.navigate('PathEditor', {
        fieldId: field.id,
        mode: path.mode,
        pathId: path.id,
      }),
    rename: () => setDialog('rename'),
    export: () => setDialog('export'),
    delete: deletePath.run,
  };

  return (
    <>
      <Row>
        <IconTile icon={PATH_MODE_ICONS[path.mode]} />
        <Column isFlexible gap="none">
          <Text variant="subheading" numberOfLines={2} testID="selected-path">
            {path.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t(`paths.mode.${path.mode}`)}
          </Text>
        </Column>
        <IconButton
          variant="outlined"
          icon="dots-vertical"
          label={t('paths.menu')}
          onPress={() => {
            onOpenMenu();
            setDialog('menu');
          }}
        />
      </Row>
      <PlanningBanner preview={preview} />
      {!preview.errorMessage && (
        <RouteSummary mode={path.mode} preview={preview} />
      )}
      {dialog === 'menu' && (
        <OptionDialog<keyof typeof commands>
          title={path.name}
          options={[
            { value: 'edit', label: t('paths.edit'), icon: 'pencil-outline' },
            { value: 'rename', label: t('paths.rename'), icon: 'form-textbox' },
            {
              value: 'export',
              label: t('paths.export'),
              icon: 'share-variant-outline',
            },
            {
              value: 'delete',
              label: t('paths.delete.action'),
              icon: 'trash-can-outline',
            },
          ]}
          onSelect={name => commands[name]()}
          onClose={closeDialog}
        />
      )}
      {dialog === 'export' && (
        <PathExportDialog path={path} onClose={closeDialog} />
      )}
      {dialog === 'rename' && (
        <NameDialog
          title={t('paths.rename')}
          initialName={path.name}
          onSave={name =>
            database.paths.update(path.id, { name }).then(closeDialog)
          }
          onClose={closeDialog}
        />
      )}
    </>
  );
}
