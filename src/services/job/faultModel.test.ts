import { createRandom } from '../../../dev/simulator/random';
import { DEFAULT_LINK_CONDITIONS } from '../../../dev/simulator/radio';
import { JobFixture } from '../../../dev/testing/JobFixture';
import { computeDistanceM } from '../../domain/geodesy/geodesic';
import { TerminalLimits } from '../terminal/terminalLimits';
import { TAP_VALIDITY_MS } from './Engagement';

// MODEL_SEED runs one sequence; MODEL_SEQUENCE_COUNT runs more of them.
const { MODEL_SEED, MODEL_SEQUENCE_COUNT = 1000 } = process.env;
const STEP_COUNT = 12;
/** The guaranteed 3 s, observed at the terminal's next control cycle. */
const DEADLINE_MS = 3000 + TerminalLimits.statusIntervalMs;
/** The interval between points, plus their rounding. */
const MAX_UNRECORDED_M = 0.502;

/** Judges the terminal's true state, the alarms and the track against what the operator asked for. */
function createOracle(fixture) {
  const { clock, terminal, device } = fixture;
  const violations = [];
  let tapTimeMs = -Infinity;
  let isTapCancelled = false;
  let releaseDeadlineMs = Infinity;
  /** From a tap until an alarm, Pause or Stop. */
  let isSteeringExpected = false;
  let alarmDeadlineMs = Infinity;
  let mismatchTimeMs = null;
  let reachableTimeMs = clock.getMonotonicTimeMs();
  let engagedToken = null;
  let engagementCount = 0;

  function check(isSatisfied, description) {
    if (!isSatisfied) {
      violations.push(`${description} at ${clock.getMonotonicTimeMs()} ms`);
    }
  }

  /** Also runs before each action, so that an engagement is never credited to a later tap. */
  function observeEngagement() {
    const { engaged, engageToken } = terminal.getReport();
    if (engaged && engageToken !== engagedToken) {
      const ageMs = clock.getMonotonicTimeMs() - tapTimeMs;
      check(
        ageMs <= TAP_VALIDITY_MS + TerminalLimits.engageExpiryMs,
        'engaged without a tap',
      );
      tapTimeMs = -Infinity;
      engagedToken = engageToken;
      engagementCount += 1;
      alarmDeadlineMs = clock.getMonotonicTimeMs() + DEADLINE_MS;
    }
  }

  function observeTrack() {
    const { status } = fixture.service.store.getState();
    if (fixture.state.state === 'running') {
      const [{ lat, lon, pointCount }] = fixture.controller.getTracks();
      const point = { lat: lat[pointCount - 1], lon: lon[pointCount - 1] };
      check(
        computeDistanceM(point, status) <= MAX_UNRECORDED_M,
        'steering without a track point',
      );
    }
  }

  device.ports.sound.playSound = name => {
    isSteeringExpected &&= name !== 'alarm';
  };

  // An engage command already in flight may overtake Pause or Stop, but must not follow it.
  terminal.events.on('frame', ({ type }) => {
    observeEngagement();
    if (type === 'disengage' && isTapCancelled) {
      tapTimeMs = -Infinity;
    }
  });

  terminal.events.on('report', ({ engaged }) => {
    const timeMs = clock.getMonotonicTimeMs();
    observeEngagement();
    if (terminal.isReachable() && terminal.isConnected()) {
      reachableTimeMs = timeMs;
    }
    if (engaged) {
      check(timeMs <= releaseDeadlineMs, 'steering after Pause or Stop');
      check(timeMs - reachableTimeMs <= DEADLINE_MS, 'steering without a link');
      alarmDeadlineMs = timeMs + DEADLINE_MS;
    }
    check(
      !isSteeringExpected || timeMs <= alarmDeadlineMs,
      'disengaged without an alarm',
    );
    const isMismatch = engaged !== (fixture.state.state === 'running');
    mismatchTimeMs = isMismatch ? mismatchTimeMs ?? timeMs : null;
    check(
      timeMs - (mismatchTimeMs ?? timeMs) <= DEADLINE_MS,
      'job state differs from the terminal',
    );
  });

  return {
    violations,
    observeEngagement,
    observeTrack,
    getEngagementCount: () => engagementCount,
    recordTap() {
      tapTimeMs = clock.getMonotonicTimeMs();
      isTapCancelled = false;
      if (!isSteeringExpected && !terminal.isEngaged()) {
        isSteeringExpected = true;
        alarmDeadlineMs = Infinity;
      }
      if (!terminal.isEngaged()) {
        releaseDeadlineMs = Infinity;
      }
    },
    recordRelease() {
      isTapCancelled = true;
      isSteeringExpected = false;
      releaseDeadlineMs = Math.min(
        releaseDeadlineMs,
        clock.getMonotonicTimeMs() + DEADLINE_MS,
      );
    },
  };
}

function createActions(fixture, oracle, nextUniform) {
  const { terminal, device, database, machine } = fixture;
  const tapStart = () => {
    oracle.recordTap();
    fixture.controller.start();
  };
  const release = method => () => {
    oracle.recordRelease();
    fixture.controller[method]();
  };
  const injectBriefly = (setValue, faultyValue, normalValue) => () => {
    setValue(faultyValue);
    fixture.clock.setTimeout(() => setValue(normalValue), nextUniform() * 1500);
  };
  return [
    ...Array(10).fill(tapStart),
    ...Array(3).fill(release('pause')),
    async () => {
      release('stop')();
      await fixture.controller.prepareJob(fixture.selection);
    },
    () => fixture.controller.nudgeRoute(0.1),
    () =>
      device.isStorageFull ||
      database.machines.update(machine.id, {
        settings: { ...machine.settings, steeringGain: 1 + nextUniform() / 2 },
      }),
    () => {
      terminal.setCommandMode('ignore');
      fixture.clock.setTimeout(
        () => terminal.setCommandMode('acknowledge'),
        nextUniform() * 7000,
      );
      tapStart();
    },
    () => terminal.dropLink(nextUniform() * 6000),
    () => terminal.closeConnection(),
    () => terminal.restart(),
    () => terminal.takeWheel(),
    async () => {
      oracle.recordRelease();
      fixture.killApp();
      await fixture.launchApp();
      if (!fixture.state.job) {
        await fixture.controller.prepareJob(fixture.selection);
      }
    },
    injectBriefly(terminal.setFix, 'single', 'fixed'),
    injectBriefly(terminal.setFault, 'lowVoltage', null),
    injectBriefly(value => (device.isStorageFull = value), true, false),
    injectBriefly(value => device.setBatteryPercent(value), 5, 50),
  ];
}

async function runSequence(seed) {
  const { nextUniform } = createRandom(seed);
  const mtu = seed % 2 === 0 ? 23 : 185;
  const fixture = await JobFixture.createReady({
    seed,
    linkConditions: { mtu },
  });
  const { clock, terminal } = fixture;
  await fixture.moveTo(15, 10, 0);
  const sampleRate = () => nextUniform() ** 2 * 0.12;
  terminal.setLinkConditions({
    writeLatencyMs: nextUniform() * 30,
    lossRate: sampleRate(),
    duplicateRate: sampleRate(),
    corruptRate: sampleRate(),
    delayRate: sampleRate(),
    maxDelayMs: nextUniform() * 5000,
  });
  const oracle = createOracle(fixture);
  const actions = createActions(fixture, oracle, nextUniform);

  for (let step = 0; step < STEP_COUNT; step++) {
    oracle.observeEngagement();
    oracle.observeTrack();
    await actions[step && Math.floor(nextUniform() * actions.length)]();
    // Mostly short, so that actions fall inside each other's exchanges.
    await clock.advance(nextUniform() ** 3 * 3500);
  }
  await clock.advance(1500);
  terminal.setLinkConditions(DEFAULT_LINK_CONDITIONS);
  await clock.advance(DEADLINE_MS);

  const { violations } = oracle;
  const { job, track } = await fixture.readStoredJob();
  if (track.pointCount !== fixture.controller.getTracks()[0].pointCount) {
    violations.push('a recorded point is not stored');
  }
  if ((job?.state ?? 'ready') !== fixture.state.state) {
    violations.push(`stored state ${job?.state} is not ${fixture.state.state}`);
  }
  violations.push(
    ...fixture.device.errors.filter(error => !/SQLITE_FULL/.test(error)),
  );
  await fixture.database.close();
  return oracle;
}

it('steers only when asked, and loses no point, under random faults', async () => {
  const seeds = MODEL_SEED
    ? [Number(MODEL_SEED)]
    : Array.from({ length: Number(MODEL_SEQUENCE_COUNT) }, (_, index) => index);
  const failures = [];
  let engagementCount = 0;
  for (const seed of seeds) {
    const { violations, getEngagementCount } = await runSequence(seed);
    engagementCount += getEngagementCount();
    if (violations.length > 0) {
      failures.push(`seed ${seed}: ${violations[0]}`);
    }
  }
  expect(failures).toEqual([]);
  // A model that rarely steers would prove nothing.
  expect(engagementCount).toBeGreaterThan(seeds.length);
}, 600_000);
