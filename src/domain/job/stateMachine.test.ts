import { jobStateSchema } from '@furrowline/contracts';
import { reduceJobStatus } from './stateMachine';

describe.each([
  [
    { type: 'engaged' },
    { ready: 'running', paused: 'running', interrupted: 'running' },
  ],
  [{ type: 'disengaged', cause: 'operator' }, { running: 'paused' }],
  [{ type: 'disengaged', cause: 'fixLost' }, { running: 'paused' }],
  [{ type: 'disengaged', cause: 'linkLost' }, { running: 'interrupted' }],
  [{ type: 'disengaged', cause: 'appRestarted' }, { running: 'interrupted' }],
  [
    { type: 'lastPassEnded' },
    { running: 'completed', paused: 'completed', interrupted: 'completed' },
  ],
  [
    { type: 'stopRequested' },
    { running: 'stopped', paused: 'stopped', interrupted: 'stopped' },
  ],
])('event %j', (event, transitions) => {
  it(`makes the transitions ${JSON.stringify(
    transitions,
  )} and no other`, () => {
    for (const state of jobStateSchema.options) {
      const status = { state, pauseCause: 'overspeed' };
      expect(reduceJobStatus(status, event)).toEqual(
        state in transitions
          ? { state: transitions[state], pauseCause: event.cause ?? null }
          : status,
      );
    }
  });
});
