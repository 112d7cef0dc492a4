import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { ScrollScreen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Column, Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import type { ImportSource } from '../hooks/useImportSource';
import { EarlierPathRow } from './EarlierPathRow';
import { EncodingControl } from './EncodingControl';
import { RefusalBanner } from './RefusalBanner';

const FORMAT_GROUPS = [
  ['lines', 'vector-polyline'],
  ['maps', 'map-outline'],
  ['guidance', 'tractor'],
  ['backup', 'database-import-outline'],
] as const satisfies [string, IconName][];

interface SourceChooserProps {
  source: ImportSource;
  openFieldId: string | undefined;
}

export function SourceChooser({
  source,
  openFieldId,
}: SourceChooserProps): ReactElement {
  const { t } = useTranslation();
  const { result } = source;
  const isEncodingWrong =
    result?.kind === 'refusal' && result.error.code === 'wrongEncoding';
  return (
    <ScrollScreen
      footer={
        <Button
          icon="folder-open-outline"
          label={t('import.chooseFiles')}
          onPress={source.pickFiles}
        />
      }
    >
      <RefusalBanner source={source} />
      {isEncodingWrong && <EncodingControl source={source} />}
      <Section title={t('import.fromFiles')}>
        <Card>
          {FORMAT_GROUPS.map(([group, icon]) => (
            <Row key={group} gap="md">
              <Icon name={icon} size={24} color="accentText" />
              <Column isFlexible gap="none">
                <Text variant="bodyStrong">
                  {t(`import.formats.${group}.title`)}
                </Text>
                <Text variant="caption" color="secondaryText">
                  {t(`import.formats.${group}.names`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Card>
        {!isEncodingWrong && <EncodingControl source={source} />}
      </Section>
      <Section title={t('import.fromAccount')}>
        <EarlierPathRow
          openFieldId={openFieldId}
          onSelect={source.openEarlierPath}
        />
      </Section>
    </ScrollScreen>
  );
}
