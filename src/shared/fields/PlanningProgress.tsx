import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { ProgressBar } from '../components/ProgressBar';
import { Column, Row } from '../components/Stack';
import { Text } from '../components/Text';
import type { RoutePreview } from './useRoutePreview';

/** Shows progress and Cancel in the space of `children` while `preview` is planned. */
export function PlanningProgress({
  preview: { progress, cancel },
  children,
}: PropsWithChildren<{ preview: RoutePreview }>): ReactElement {
  const { t } = useTranslation();
  const label = t('paths.preview.planning');
  const isPlanning = progress !== null;
  return (
    <View>
      <View aria-hidden={isPlanning} style={isPlanning && styles.hidden}>
        {children}
      </View>
      {isPlanning && (
        <Row gap="md" style={StyleSheet.absoluteFill}>
          <Column isFlexible gap="xs">
            <Text variant="caption" color="secondaryText">
              {label}
            </Text>
            <ProgressBar ratio={progress} label={label} />
          </Column>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={cancel}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
