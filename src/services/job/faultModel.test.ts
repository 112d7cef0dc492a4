import { createRandom } from '../../../dev/simulator/random';
import { DEFAULT_LINK_CONDITIONS } from '../../../dev/simulator/radio';
import { JobFixture } from '../../../dev/testing/JobFixture';
import { TerminalLimits } from '../terminal/terminalLimits';
import { TAP_VALIDITY_MS } from './Engagement';

// MODEL_SEED runs one sequence; MODEL_SEQUENCE_COUNT runs more of them.
const { MODEL_SEED, MODEL_SEQUENCE_COUNT = 1000 } = process.env;
const STEP_COUNT = 12;
/** The guaranteed 3 s, observed at the terminal's next control cycle. */
const DEADLINE_MS = 3000 + TerminalLimits.statusIntervalMs;

/** Judges the terminal's true state against what the operator asked for. It knows nothing of the protocol. */
function createOracle(fixture) {
  const { clock, terminal } = fixture;
  const violations = [];
  let tapTimeMs = -Infinity;
  let releaseDeadlineMs = Infinity;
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
    }
  }

  terminal.events.on('report', ({ engaged }) => {
    const timeMs = clock.getMonotonicTimeMs();
    observeEngagement();
    if (terminal.isReachable() && terminal.isConnected()) {
      reachableTimeMs = timeMs;
    }
    if (engaged) {
      check(timeMs <= releaseDeadlineMs, 'steering after Pause or Stop');
      check(timeMs - reachableTimeMs <= DEADLINE_MS, 'steering without a link');
    }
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
    getEngagementCount: () => engagementCount,
    recordTap() {
      tapTimeMs = clock.getMonotonicTimeMs();
      if (!terminal.isEngaged()) {
        releaseDeadlineMs = Infinity;
      }
    },
    recordRelease() {
      releaseDeadlineMs = Math.min(
        releaseDeadlineMs,
        clock.getMonotonicTimeMs() + DEADLINE_MS,
      );
    },
  };
}

function createActions(fixture, oracle, nextUniform) {
  const { terminal, device } = fixture;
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
