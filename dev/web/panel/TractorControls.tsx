import { useState, type KeyboardEvent, type ReactElement } from 'react';
import type { SimulatedTerminal } from '../../simulator/simulatedTerminal';
import { clamp } from '../../../src/domain/steering/bicycleModel';
import type { Pose } from '../../simulator/tractor';

const MAX_FORWARD_SPEED_KMH = 15;
const MAX_REVERSE_SPEED_KMH = 5;
const STEERING_STEP = 0.1;
const NEUTRAL_INPUT = { speedKmh: 0, steering: 0 };
const KEY_INCREMENTS: Record<string, typeof NEUTRAL_INPUT | undefined> = {
  ArrowUp: { speedKmh: 1, steering: 0 },
  ArrowDown: { speedKmh: -1, steering: 0 },
  ArrowLeft: { speedKmh: 0, steering: -STEERING_STEP },
  ArrowRight: { speedKmh: 0, steering: STEERING_STEP },
};

interface TractorControlsProps {
  terminal: SimulatedTerminal;
  getNextPassPose: () => Pose | null;
}

/** The operator's seat: scripted manoeuvres, and driving by hand. */
export function TractorControls({
  terminal,
  getNextPassPose,
}: TractorControlsProps): ReactElement {
  const [input, setInput] = useState(NEUTRAL_INPUT);
  const [isManoeuvring, setIsManoeuvring] = useState(false);
  const nextPassPose = getNextPassPose();

  function driveByHand(speedKmh: number, steering: number): void {
    const newInput = {
      speedKmh: clamp(speedKmh, -MAX_REVERSE_SPEED_KMH, MAX_FORWARD_SPEED_KMH),
      steering: clamp(steering, -1, 1),
    };
    setInput(newInput);
    terminal.driveByHand(newInput.speedKmh, newInput.steering);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const increment = KEY_INCREMENTS[event.key];
    if (increment) {
      event.preventDefault();
      driveByHand(
        input.speedKmh + increment.speedKmh,
        input.steering + increment.steering,
      );
    }
  }

  /** A button is disabled during a manoeuvre, which it would otherwise abort. */
  function renderButton(
    label: string,
    runAction: () => unknown,
    isDisabled = isManoeuvring,
  ): ReactElement {
    return (
      <button
        disabled={isDisabled}
        onClick={async () => {
          setInput(NEUTRAL_INPUT);
          setIsManoeuvring(true);
          await runAction();
          setIsManoeuvring(false);
        }}
      >
        {label}
      </button>
    );
  }

  function renderNextPassButton(
    label: string,
    moveTractor: (pose: Pose) => unknown,
  ): ReactElement {
    return renderButton(
      label,
      () => moveTractor(getNextPassPose() ?? terminal.getPose()),
      isManoeuvring || !nextPassPose,
    );
  }

  return (
    <div tabIndex={-1} onKeyDown={handleKeyDown}>
      <div>In a job:</div>
      {renderNextPassButton('Move to the next pass', terminal.setPose)}
      {renderNextPassButton('Drive there', terminal.driveTo)}
      <div>For calibration:</div>
      {renderButton('Drive 20 m straight', () => terminal.driveStraight(20))}
      {renderButton('Drive 50 m straight', () => terminal.driveStraight(50))}
      {renderButton('Turn around', terminal.turnAround)}
      {renderButton('Full left', () => driveByHand(0, -1))}
      {renderButton('Full right', () => driveByHand(0, 1))}
      <div>By hand (or click here and use the arrow keys):</div>
      {renderButton('Take the wheel', terminal.takeWheel)}
      {renderButton('Reverse 5 m', () => terminal.driveStraight(-5, 3))}
      <label>
        Speed {input.speedKmh} km/h
        <input
          type="range"
          min={-MAX_REVERSE_SPEED_KMH}
          max={MAX_FORWARD_SPEED_KMH}
          value={input.speedKmh}
          onChange={({ target }) =>
            driveByHand(target.valueAsNumber, input.steering)
          }
        />
      </label>
      <label>
        Steering
        <input
          type="range"
          min={-1}
          max={1}
          step={STEERING_STEP}
          value={input.steering}
          onChange={({ target }) =>
            driveByHand(input.speedKmh, target.valueAsNumber)
          }
        />
      </label>
    </div>
  );
}
