import { toDegrees } from '../../src/domain/geodesy/angles';
import { type Controls, STEP_S } from '../../src/domain/steering/bicycleModel';
import type { FixType } from '../../src/services/terminal/terminalStatus';
import type { Random } from './random';
import type { Pose, Tractor } from './tractor';

const POSITION_DEVIATION_M: Record<FixType, number> = {
  fixed: 0.008,
  float: 0.08,
  single: 0.8,
  none: 5,
};
const POSITION_CORRELATION_TIME_S = 2;
const HEADING_DEVIATION_DEG = 0.1;
const WHEEL_DEVIATION_DEG = 0.05;

/** Mounting errors that the calibration wizard has to find. */
export interface SensorBiases {
  steerCentreDeg: number;
  headingBiasDeg: number;
}

/** Uncorrected sensor values. */
export interface SensorReading extends Pose, Controls {
  fix: FixType;
}

/** Creates sensors with white angle noise and Gauss-Markov position noise. */
export function createSensors(
  random: Random,
  biases: SensorBiases,
): (tractor: Tractor, fix: FixType) => SensorReading {
  const decay = Math.exp(-STEP_S / POSITION_CORRELATION_TIME_S);
  const innovation = Math.sqrt(1 - decay * decay);
  let noiseX = 0;
  let noiseY = 0;

  return (tractor, fix) => {
    noiseX = noiseX * decay + random.nextGaussian() * innovation;
    noiseY = noiseY * decay + random.nextGaussian() * innovation;
    const { lat, lon } = tractor.plane.toLatLon({
      x: tractor.x + noiseX * POSITION_DEVIATION_M[fix],
      y: tractor.y + noiseY * POSITION_DEVIATION_M[fix],
    });
    return {
      lat,
      lon,
      fix,
      speedMps: tractor.speedMps,
      headingDeg:
        90 -
        toDegrees(tractor.angleRad) +
        biases.headingBiasDeg +
        random.nextGaussian() * HEADING_DEVIATION_DEG,
      wheelAngleDeg:
        tractor.wheelAngleDeg +
        biases.steerCentreDeg +
        random.nextGaussian() * WHEEL_DEVIATION_DEG,
    };
  };
}
