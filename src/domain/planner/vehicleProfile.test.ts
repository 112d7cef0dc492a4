import { buildMachine } from '../../../dev/testing/records';
import { createVehicleProfile } from './vehicleProfile';

const machine = buildMachine({ implementWidthM: 2, calibration: null });

it("uses the machine's own width without a preset", () => {
  expect(createVehicleProfile(machine, null)).toMatchObject({
    implementWidthM: 2,
    overlapM: 0,
    rearOverhangM: 1.5,
    allowReverse: false,
    turnRadiusM: machine.settings.minTurnRadiusM,
  });
});

it('takes the implement from the preset', () => {
  const implement = {
    implementWidthM: 3,
    overlapM: 0.2,
    rearOverhangM: 1.5,
    allowReverse: true,
  };
  expect(createVehicleProfile(machine, implement)).toMatchObject(implement);
});

it('never plans a tighter radius than the calibrated steering limits allow', () => {
  const settings = { ...machine.settings, wheelbaseM: 3, minTurnRadiusM: 2 };
  const calibration = { leftLimitDeg: 60, rightLimitDeg: 45 };
  expect(
    createVehicleProfile({ ...machine, settings, calibration }, null)
      .turnRadiusM,
  ).toBeCloseTo(3);
});
