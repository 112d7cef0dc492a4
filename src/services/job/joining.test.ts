import { JobFixture } from '../../../dev/testing/JobFixture';
import { buildPosition, buildRectangle } from '../../../dev/testing/records';

const EDGE_PASS_X = 1.2;
const JOIN_DURATION_MS = 16_000;

/** Parks the machine with the pass at `passX` selected. The passes run north, 2.4 m apart, from y = 1.5 to 77.4. */
async function createParkedJob(x, y, headingDeg, passX = EDGE_PASS_X) {
  const fixture = await JobFixture.createReady({
    field: { boundary: buildRectangle(12, 80) },
    path: {
      pointA: buildPosition(EDGE_PASS_X, 10),
      pointB: buildPosition(EDGE_PASS_X, 50),
    },
  });
  await fixture.moveTo(passX, 20, 0);
  fixture.controller.selectPass(fixture.state.passNumber);
  await fixture.moveTo(x, y, (headingDeg + 360) % 360);
  return fixture;
}

describe('Start beside an edge', () => {
  it.each([
    [2.7, 20, -44, 'notAligned'],
    [2.7, 1.5, -44, 'notAligned'],
    [1.2, 20, -44, 'notAligned'],
    [2.2, 68, 0, 'tooFarFromRoute'],
  ])(
    'is refused at (%d, %d), heading %d, with %s',
    async (x, y, headingDeg, blocker) => {
      const fixture = await createParkedJob(x, y, headingDeg);
      expect(await fixture.tapStart()).toBe(blocker);
      expect(fixture.terminal.isEngaged()).toBe(false);
    },
  );

  it.each([
    [1.65, -15, EDGE_PASS_X],
    [1.65, 15, EDGE_PASS_X],
    [0.75, -15, EDGE_PASS_X],
    [1.2, 44, EDGE_PASS_X],
    [3.6, -44, 3.6],
    [3.6, 44, 3.6],
  ])(
    'is accepted at x = %d, heading %d, with the rear at the end of the field',
    async (x, headingDeg, passX) => {
      const fixture = await createParkedJob(x, 1.5, headingDeg, passX);
      expect(await fixture.tapStart()).toBeNull();
    },
  );

  it.each([
    [2.3, 20, 0],
    [2.3, 20, -25],
    [2.3, 20, 30],
    [3.2, 20, -44],
    [2.2, 63, 0],
  ])(
    'joins the pass inside the field from (%d, %d), heading %d',
    async (x, y, headingDeg) => {
      const fixture = await createParkedJob(x, y, headingDeg);
      const excursions = fixture.recordExcursions();
      await fixture.engage();
      await fixture.clock.advance(JOIN_DURATION_MS);

      expect(fixture.getPosition().x).toBeCloseTo(EDGE_PASS_X, 1);
      expect(excursions).toEqual([]);
    },
  );
});

describe('a nudge beside an edge', () => {
  it.each([0.6, 1.2])(
    'of %d m, and its reset, stay inside the field',
    async offsetM => {
      const fixture = await createParkedJob(EDGE_PASS_X, 5, 0);
      const excursions = fixture.recordExcursions();
      await fixture.engage();
      fixture.controller.nudgeRoute(offsetM);
      await fixture.clock.advance(JOIN_DURATION_MS);
      expect(fixture.getPosition().x).toBeCloseTo(EDGE_PASS_X + offsetM, 1);

      fixture.controller.resetNudge();
      await fixture.clock.advance(JOIN_DURATION_MS);
      const { x, y } = fixture.getPosition();
      expect(x).toBeCloseTo(EDGE_PASS_X, 1);
      expect(y + fixture.state.guidance.distanceToSegmentEndM).toBeCloseTo(
        77.4,
        0,
      );
      expect(excursions).toEqual([]);
    },
  );

  it('is reset from the next pass when too little of this one remains', async () => {
    const fixture = await createParkedJob(1.8, 69, 0);
    const excursions = fixture.recordExcursions();
    fixture.controller.nudgeRoute(0.6);
    await fixture.engage();
    fixture.controller.resetNudge();
    await fixture.waitForDisengagement();
    expect(fixture.getPosition().x).toBeCloseTo(1.8, 1);
    expect(excursions).toEqual([]);

    await fixture.moveToApproach();
    expect(fixture.getPosition().x).toBeCloseTo(3.6, 1);
  });
});
