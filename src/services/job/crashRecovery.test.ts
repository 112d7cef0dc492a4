import { runKillTrials } from '../../../dev/testing/killTrials';

const TRIAL_COUNT = 3;

it('keeps every committed point and offers Resume after SIGKILL', async () => {
  expect(await runKillTrials(TRIAL_COUNT)).toEqual(
    Array(TRIAL_COUNT).fill({
      integrity: 'ok',
      lostPointCount: 0,
      isCoverageRestored: true,
      isResumeOffered: true,
    }),
  );
}, 300_000);
