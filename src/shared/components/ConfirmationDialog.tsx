import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Stack';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: Confirmation & { onAnswer: (isConfirmed: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={() => onAnswer(false)}>
      <ScrollView>
        <Text color="secondaryText">{message}</Text>
      </ScrollView>
      <Row>
        <Button
          isFlexible
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => onAnswer(false)}
        />
        <Button
          isFlexible
          variant={isDestructive ? 'negative' : 'primary'}
          label={confirmLabel}
          onPress={() => onAnswer(true)}
        />
      </Row>
    </Dialog>
  );
}
