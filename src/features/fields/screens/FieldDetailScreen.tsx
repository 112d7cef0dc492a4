import type { Field, Path } from '@furrowline/contracts';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { QueryView } from '../../../shared/components/QueryView';
import { Row } from '../../../shared/components/Stack';
import { EditorHint } from '../../../shared/fields/EditorHint';
import { useFieldSources } from '../../../shared/fields/useFieldSources';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useFieldPaths, useRecord } from '../../../shared/hooks/useRecords';
import { MapScreen } from '../../../shared/map';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useOpenTab } from '../../../shared/navigation/useOpenTab';
import { FieldHeaderActions } from '../components/FieldHeaderActions';
import { FieldLinks } from '../components/FieldLinks';
import { PathList } from '../components/PathList';
import { PathModeDialog } from '../components/PathModeDialog';
import { SelectedPath } from '../components/SelectedPath';
import { useSelectedPath } from '../hooks/useSelectedPath';

function FieldDetailView({
  field,
  paths,
}: {
  field: Field;
  paths: Path[];
}): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { formatQuantity } = useFormatter();
  const { path, preview, selectPath } = useSelectedPath(field, paths);
  const scene = useFieldSources(field, preview.plan);
  const [isChoosingMode, setIsChoosingMode] = useState(false);
  return (
    <MapScreen
      scene={scene}
      fitPositions={field.boundary}
      pills={
        <>
          <Chip
            tone="info"
            icon="vector-polygon"
            label={formatQuantity('area', field.areaHa)}
            testID="field-area"
          />
          <Chip label={t(`fields.detail.source.${field.boundarySource}`)} />
        </>
      }
      footer={
        <Row>
          <Button
            isFlexible
            variant={path ? 'secondary' : 'primary'}
            icon="plus"
            label={t('paths.add')}
            onPress={() => setIsChoosingMode(true)}
          />
          {path && (
            <Button
              isFlexible
              icon="steering"
              label={t('paths.drive')}
              onPress={() => openTab('Drive', { pathId: path.id })}
            />
          )}
        </Row>
      }
    >
      {path ? (
        <SelectedPath
          key={path.id}
          field={field}
          path={path}
          preview={preview}
          onOpenMenu={() => selectPath(path.id)}
        />
      ) : (
        <EditorHint text={t('fields.detail.noPaths')} />
      )}
      {path && paths.length > 1 && (
        <PathList
          paths={paths}
          selectedPathId={path.id}
          onSelect={selectPath}
        />
      )}
      <FieldLinks fieldId={field.id} />
      {isChoosingMode && (
        <PathModeDialog
          fieldId={field.id}
          onClose={() => setIsChoosingMode(false)}
        />
      )}
    </MapScreen>
  );
}

export function FieldDetailScreen({
  navigation,
  route,
}: ScreenProps<'FieldDetail'>): ReactElement {
  const { fieldId } = route.params;
  const fieldQuery = useRecord('fields', fieldId);
  const pathsQuery = useFieldPaths(fieldId);

  useLayoutEffect(() => {
    const field = fieldQuery.data;
    const actions = field && <FieldHeaderActions field={field} />;
    navigation.setOptions({ title: field?.name, headerRight: () => actions });
  }, [navigation, fieldQuery.data]);

  return (
    <QueryView query={fieldQuery}>
      {field => (
        <QueryView query={pathsQuery}>
          {paths => (
            <FieldDetailView field={field} paths={[...paths].reverse()} />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
