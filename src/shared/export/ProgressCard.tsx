import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ProgressBar } from '../components/ProgressBar';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { useFormatter } from '../hooks/useFormatter';

interface ProgressCardProps {
  title: string;
  progress: number;
  onCancel?: () => void;
}

export function ProgressCard({
  title,
  progress,
  onCancel,
}: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="numeralSmall">{formatQuantity('ratio', progress)}</Text>
      </Row>
      <ProgressBar label={title} ratio={progress} />
      {onCancel && (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )}
    </Card>
  );
}
