import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConnectionState } from '../../services/terminal/TerminalService';
import type { FixType } from '../../services/terminal/terminalStatus';
import { Chip, type ChipProps } from '../components/Chip';
import { useConnectionState, useTerminalState } from './useTerminalState';

type ChipStyle = Pick<ChipProps, 'tone' | 'icon'>;

const CONNECTION_STYLES: Record<ConnectionState, ChipStyle> = {
  disconnected: { tone: 'neutral', icon: 'circle-outline' },
  connecting: { tone: 'info', icon: 'circle-half-full' },
  connected: { tone: 'success', icon: 'circle' },
  reconnecting: { tone: 'danger', icon: 'circle-half-full' },
};

const FIX_STYLES: Record<FixType, ChipStyle> = {
  none: { tone: 'danger', icon: 'crosshairs-off' },
  single: { tone: 'danger', icon: 'crosshairs-question' },
  float: { tone: 'warning', icon: 'crosshairs' },
  fixed: { tone: 'success', icon: 'crosshairs-gps' },
};

interface TerminalChipProps {
  terminalId: string | null | undefined;
}

export function ConnectionChip({
  terminalId,
}: TerminalChipProps): ReactElement {
  const { t } = useTranslation();
  const connectionState = useConnectionState(terminalId);
  return (
    <Chip
      {...CONNECTION_STYLES[connectionState]}
      label={t(`terminal.connection.${connectionState}`)}
    />
  );
}

/** Renders nothing while the terminal is not connected. */
export function FixChip({
  terminalId,
}: TerminalChipProps): ReactElement | null {
  const { t } = useTranslation();
  const fix = useTerminalState(terminalId, state => state.status?.fix);
  return fix ? (
    <Chip {...FIX_STYLES[fix]} label={t(`terminal.fix.${fix}`)} />
  ) : null;
}
