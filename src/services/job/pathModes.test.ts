import { DEFAULT_PATH_OPTIONS } from '@furrowline/contracts';
import { JobFixture } from '../../../dev/testing/JobFixture';
import { buildPosition, buildRectangle } from '../../../dev/testing/records';
import { createFootprintContainment } from '../../domain/planner';

const FIELD = { boundary: buildRectangle(30, 40) };
const PRESET = {
  id: '00000000-0000-4000-8000-000000000004',
  name: 'Harrow',
  workType: 'puddling',
  implementWidthM: 4,
  overlapM: 0.1,
  rearOverhangM: 1.5,
  allowReverse: false,
};

function buildLine(pointCount, getCoordinates) {
  return Array.from({ length: pointCount + 1 }, (_, index) =>
    buildPosition(...getCoordinates(index / pointCount)),
  );
}

const CURVE = buildLine(40, fraction => [
  15 + 1.5 * Math.sin(Math.PI * fraction),
  5 + 30 * fraction,
]);
const FIGURE_EIGHT = buildLine(200, fraction => [
  15 + 8 * Math.sin(4 * Math.PI * fraction),
  20 - 15 * Math.cos(2 * Math.PI * fraction),
]);
const RECTANGLE = [
  buildPosition(9, 10),
  buildPosition(21, 10),
  buildPosition(21, 30),
  buildPosition(9, 30),
];
const AUTOMATIC = {
  options: { ...DEFAULT_PATH_OPTIONS, automaticTurns: true },
};

/** Returns a ready job that logs its cues, and the true poses at which it steers outside the field. */
async function createObservedJob(path, preset = {}, field = FIELD) {
  const fixture = await JobFixture.createReady({
    field,
    path,
    machine: { presets: [{ ...PRESET, ...preset }] },
  });
  const excursions = fixture.recordExcursions();
  const cueKinds = [];
  fixture.controller.store.subscribe(({ guidance }, previous) => {
    if (guidance?.cue && guidance.cue.kind !== previous.guidance?.cue?.kind) {
      cueKinds.push(guidance.cue.kind);
    }
  });
  await fixture.moveToApproach();
  return { fixture, excursions, cueKinds };
}

it.each([
  { mode: 'straight' },
  { mode: 'aplus', pointB: null, headingDeg: 10, lengthM: 20 },
  { mode: 'curve', sourcePoints: CURVE },
  { mode: 'imported', sourcePoints: CURVE, ...AUTOMATIC },
  { mode: 'memory', sourcePoints: FIGURE_EIGHT },
  { mode: 'auto' },
  { mode: 'rectangle', sourcePoints: RECTANGLE },
])(
  'drives a path of mode $mode to completed inside the boundary',
  async path => {
    const { fixture, excursions } = await createObservedJob(path);
    await fixture.engage();
    await fixture.driveToCompletion();

    expect(excursions).toEqual([]);
    expect(fixture.state.workedPassNumbers).toHaveLength(
      fixture.state.passCount,
    );
    expect((await fixture.readStoredJob()).job).toMatchObject({
      state: 'completed',
      workType: 'puddling',
      implementWidthM: 4,
    });
  },
);

describe('automatic turns', () => {
  it('cover the field on one tap, in about the estimated time, without an alarm', async () => {
    const { fixture } = await createObservedJob({ mode: 'auto' });
    const estimatedMs = fixture.state.progress.remainingTimeMs;
    await fixture.engage();
    await fixture.waitUntil(state => state.guidance.cue?.kind === 'endOfPass');
    expect(fixture.device.sounds).not.toContain('alarm');
    expect(await fixture.driveToCompletion()).toBe(0);

    const { areaHa, fieldAreaHa, durationMs } = fixture.state.progress;
    expect(areaHa / fieldAreaHa).toBeGreaterThan(0.85);
    expect(areaHa / fieldAreaHa).toBeLessThan(1);
    expect(Math.abs(durationMs / estimatedMs - 1)).toBeLessThan(0.25);
  });

  it('announce the implement and each change of gear', async () => {
    const { fixture, cueKinds, excursions } = await createObservedJob(
      AUTOMATIC,
      { allowReverse: true },
    );
    await fixture.engage();
    await fixture.driveToCompletion();

    expect(cueKinds.join(' ')).toContain(
      'liftImplement reverse forward lowerImplement',
    );
    expect(excursions).toEqual([]);
  });

  it.each([
    ['a skipped pass', controller => controller.skipPass()],
    ['a nudge of 50 cm', controller => controller.nudgeRoute(0.5)],
    ['a nudge of -50 cm', controller => controller.nudgeRoute(-0.5)],
  ])('stay automatic and inside the boundary after %s', async (_, edit) => {
    const { fixture, excursions } = await createObservedJob(AUTOMATIC);
    await fixture.engage();
    await fixture.clock.advance(3000);
    edit(fixture.controller);

    expect(await fixture.driveToCompletion()).toBe(0);
    const { workedPassNumbers, skippedPassNumbers, passCount } = fixture.state;
    expect(workedPassNumbers).toHaveLength(
      passCount - skippedPassNumbers.length,
    );
    expect(excursions).toEqual([]);
  });

  it.each([1.5, -1.5])(
    'are drawn where they are steered after a nudge of %d m',
    async offsetM => {
      const { fixture } = await createObservedJob({ mode: 'auto' });
      const { controller } = fixture;
      await fixture.engage();
      controller.nudgeRoute(offsetM);
      // Fitting yields to real timers, which the virtual clock does not run.
      await new Promise(resolve =>
        controller.store.subscribe(
          (state, previous) => state.route !== previous.route && resolve(),
        ),
      );
      const { route, job } = fixture.state;
      const { containsPolyline } = createFootprintContainment(
        fixture.field,
        route.origin,
        job.snapshot.vehicle,
      );
      expect(
        route.segments.filter(
          ({ kind, points, reverse }) =>
            kind !== 'manual' && !containsPolyline(points, reverse),
        ),
      ).toEqual([]);

      for (const kind of ['turn', 'pass']) {
        await fixture.waitUntil(
          state => state.passNumber > 2 && state.activeSegment.kind === kind,
        );
        expect(route.segments).toContainEqual(fixture.state.activeSegment);
      }
      expect(fixture.state.route).toBe(route);
      controller.resetNudge();
      expect(fixture.state.route).toBe(job.snapshot.route);
    },
  );

  it.each([false, true])(
    'resume in the middle of a turn with allowReverse %p',
    async allowReverse => {
      const { fixture, excursions } = await createObservedJob(AUTOMATIC, {
        allowReverse,
      });
      await fixture.engage();
      await fixture.waitUntil(
        ({ activeSegment }) =>
          activeSegment.kind === 'turn' &&
          activeSegment.reverse === allowReverse,
      );
      await fixture.clock.advance(1500);
      fixture.controller.pause();
      await fixture.clock.advance(5000);
      await fixture.engage();

      expect(fixture.state.activeSegment.kind).toBe('turn');
      expect(await fixture.driveToCompletion()).toBe(0);
      expect(excursions).toEqual([]);
    },
  );

  it('do not repeat a headland lap after a pause at its end', async () => {
    const { fixture } = await createObservedJob({ mode: 'auto' });
    const { passNumber } = fixture.state.route.segments.find(
      ({ kind }) => kind === 'headland',
    );
    fixture.controller.selectPass(passNumber);
    await fixture.moveTo(-20, -20, 0);
    await fixture.moveToApproach();
    await fixture.engage();
    await fixture.waitUntil(
      state => state.guidance.distanceToSegmentEndM < 0.5,
    );
    fixture.controller.pause();
    await fixture.clock.waitFor(fixture.terminal.driveStraight(4));

    expect(fixture.state.passNumber).not.toBe(passNumber);
  });

  it.each([0, 180])(
    'work every pass after a start on a middle pass at heading %d',
    async headingDeg => {
      const { fixture, excursions } = await createObservedJob(AUTOMATIC);
      await fixture.moveTo(15, headingDeg === 0 ? 10 : 30, headingDeg);
      await fixture.engage();

      expect(await fixture.driveToCompletion()).toBe(0);
      expect(excursions).toEqual([]);
    },
  );
});

describe('a figure-eight memory path', () => {
  const path = {
    mode: 'memory',
    sourcePoints: buildLine(400, fraction => [
      15 + 6.7 * Math.sin(4 * Math.PI * fraction),
      60 - 50 * Math.cos(2 * Math.PI * fraction),
    ]),
  };

  it('stays on its branch through a pause and a restart at the crossing', async () => {
    const { fixture } = await createObservedJob(
      path,
      {},
      {
        boundary: buildRectangle(30, 120),
      },
    );
    await fixture.engage();
    const lengthM = fixture.state.guidance.distanceToSegmentEndM;
    for (const remainingM of [lengthM * 0.75, lengthM * 0.25]) {
      await fixture.waitUntil(
        state => state.guidance.distanceToSegmentEndM < remainingM,
      );
      fixture.killApp();
      await fixture.moveTo(15, 60, remainingM > lengthM / 2 ? 0 : 180);
      await fixture.launchApp();
      await fixture.waitForGuidance();
      await fixture.engage();
      expect(fixture.state.guidance.distanceToSegmentEndM).toBeCloseTo(
        remainingM,
        -1,
      );
    }
    expect(await fixture.driveToCompletion()).toBe(0);
  });

  it('resumes on the second of two identical laps', async () => {
    const { fixture } = await createObservedJob({
      mode: 'memory',
      sourcePoints: [...FIGURE_EIGHT, ...FIGURE_EIGHT.slice(1)],
    });
    await fixture.engage();
    const remainingM = fixture.state.guidance.distanceToSegmentEndM * 0.3;
    await fixture.waitUntil(
      state => state.guidance.distanceToSegmentEndM < remainingM,
    );
    fixture.controller.pause();
    await fixture.clock.advance(300);
    await fixture.engage();
    expect(fixture.state.guidance.distanceToSegmentEndM).toBeCloseTo(
      remainingM,
      -1,
    );
  });
});
