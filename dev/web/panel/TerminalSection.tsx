import { useEffect, useReducer, type ReactElement } from 'react';
import type { Simulator } from '../../simulator/createSimulator';
import type { SimulationClock } from '../../simulator/simulationClock';
import type { Pose } from '../../simulator/tractor';
import { TerminalFaults } from './TerminalFaults';
import { TractorControls } from './TractorControls';

const REFRESH_INTERVAL_MS = 250;
const SIMULATION_SPEEDS = [1, 3, 10, 30];

interface TerminalSectionProps {
  simulator: Simulator;
  clock: SimulationClock;
  /** Returns the pose from which the open job can start or resume, or null. */
  getNextPassPose: () => Pose | null;
}

export function TerminalSection({
  simulator,
  clock,
  getNextPassPose,
}: TerminalSectionProps): ReactElement {
  const [, refreshPanel] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  const { terminal } = simulator;
  const { engaged, speedKmh, headingDeg } = terminal.getReport();

  return (
    <div onChange={refreshPanel} onClick={refreshPanel}>
      <section>
        <h2>Tractor {terminal.terminalId}</h2>
        <div>
          {engaged ? 'Steered by the terminal' : 'Steered by hand'},{' '}
          {speedKmh.toFixed(1)} km/h, heading {Math.round(headingDeg) % 360}°
        </div>
        <div>
          Simulation speed:{' '}
          {SIMULATION_SPEEDS.map(speed => (
            <button
              key={speed}
              disabled={clock.getSpeed() === speed}
              onClick={() => clock.setSpeed(speed)}
            >
              {speed}×
            </button>
          ))}
        </div>
        <TractorControls
          terminal={terminal}
          getNextPassPose={getNextPassPose}
        />
      </section>
      <TerminalFaults simulator={simulator} />
    </div>
  );
}
