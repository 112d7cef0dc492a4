import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ScrollScreen } from '../../../shared/components/Screen';
import { Row } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useServices } from '../../../shared/context/services';
import { ConnectionBanner } from '../../../shared/machines/ConnectionBanner';
import { ConnectionChip, FixChip } from '../../../shared/machines/MachineChips';
import { StepIndicator } from '../../../shared/machines/StepIndicator';
import { useTerminalConnection } from '../../../shared/machines/useTerminalConnection';
import { PairingStatusCard } from './PairingStatusCard';
import { TerminalList } from './TerminalList';

const STEPS = ['find', 'connect', 'confirm'] as const;

interface TerminalPairingProps {
  onConfirm: (terminalId: string) => void;
  onCancel?: () => void;
}

export function TerminalPairing({
  onConfirm,
  onCancel,
}: TerminalPairingProps): ReactElement {
  const { t } = useTranslation();
  const { terminal } = useServices();
  const [terminalId, setTerminalId] = useState('');
  const { connectionState, problem, connect } =
    useTerminalConnection(terminalId);
  const connectionStep =
    connectionState === 'connected' ? 'confirm' : 'connect';
  const step = terminalId ? connectionStep : 'find';

  useEffect(() => {
    void connect();
  }, [connect]);

  function deselectTerminal(): void {
    if (!terminal.store.getState().status?.engaged) {
      terminal.disconnect();
    }
    setTerminalId('');
  }

  const footer =
    step === 'find' ? (
      onCancel && (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      )
    ) : (
      <>
        {step === 'confirm' && (
          <Button
            label={t('machines.pairing.use')}
            onPress={() => onConfirm(terminalId)}
          />
        )}
        <Button
          variant="secondary"
          label={t('machines.pairing.chooseAnother')}
          onPress={deselectTerminal}
        />
      </>
    );

  return (
    <ScrollScreen footer={footer}>
      <StepIndicator
        labels={STEPS.map(name => t(`machines.pairing.step.${name}`))}
        activeIndex={STEPS.indexOf(step)}
      />
      {step === 'find' && <TerminalList onSelect={setTerminalId} />}
      {step === 'connect' && (
        <PairingStatusCard
          title={t('machines.pairing.connecting', { terminalId })}
          message={t('machines.pairing.connectingHint')}
        />
      )}
      <ConnectionBanner problem={problem} />
      {step === 'confirm' && (
        <Card isHighlighted>
          <Text role="heading" variant="subheading" isCentered>
            {t('machines.pairing.question')}
          </Text>
          <Text variant="numeral" isCentered>
            {terminalId}
          </Text>
          <Row isWrapping justify="center">
            <ConnectionChip terminalId={terminalId} />
            <FixChip terminalId={terminalId} />
          </Row>
          <Text color="secondaryText" isCentered>
            {t('machines.pairing.checkLabel')}
          </Text>
        </Card>
      )}
    </ScrollScreen>
  );
}
