import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { computeDistanceM } from '../../domain/geodesy/geodesic';
import type { Unsubscribe } from '../../platform/ports/common';
import type { CrashReporter, Sound } from '../../platform/ports/device';
import {
  SAMPLING_BY_SOURCE,
  subscribeToSamples,
  type PositionProviders,
  type PositionSample,
} from './positionSamples';
import {
  measureLine,
  type PauseCause,
  type RecordingState,
} from './recordingState';
import {
  findRecording,
  getSegmentKey,
  readSegments,
  replaceRecording,
  type PositionSource,
  type RecordingDatabase,
  type RecordingHeader,
  type RecordingTarget,
} from './recordingStorage';

const MAX_RECORDED_POINT_COUNT = 100_000;

/** Records a line for one editor. Each point is committed before `store` shows it. */
export interface Recorder<EditorState> {
  store: Omit<StoreApi<RecordingState<EditorState>>, 'setState'>;
  /** Loads the target's unfinished recording, paused, and resolves to its editor state. */
  restore(): Promise<EditorState | undefined>;
  start(source: PositionSource, editorState: EditorState): Promise<void>;
  /** Resolves once `store` holds every point received so far. */
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Pauses, and deletes the points after the last gap. */
  removeLastSegment(): Promise<void>;
  /** Becomes idle. The stored recording remains until `discard` or the next `start`. */
  finish(): Promise<void>;
  /** Becomes idle and deletes the points, but keeps the stored editor state. */
  cancel(): Promise<void>;
  discard(): Promise<void>;
  dispose(): void;
}

interface RecorderDependencies extends PositionProviders {
  database: RecordingDatabase;
  target: RecordingTarget;
  sound: Sound;
  crashReporter: Pick<CrashReporter, 'captureError'>;
}

export function createRecorder<EditorState>({
  database,
  target,
  sound,
  crashReporter,
  ...providers
}: RecorderDependencies): Recorder<EditorState> {
  type Header = RecordingHeader<EditorState>;
  const store = createStore<RecordingState<EditorState>>(() => ({
    ...measureLine([]),
    status: 'loading',
    pauseCause: null,
    header: null,
    hasPosition: false,
  }));
  let queue: Promise<unknown> = Promise.resolve();
  let unsubscribe: Unsubscribe | undefined;

  /** Runs commands and samples one at a time, in order of arrival. */
  function enqueue<Result>(
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    const result = queue.then(operation);
    queue = result.catch(() => {});
    return result;
  }

  function stopSampling(pauseCause: PauseCause | null): void {
    unsubscribe?.();
    store.setState({
      ...(pauseCause === null && measureLine([])),
      status: pauseCause ? 'paused' : 'idle',
      pauseCause,
      hasPosition: false,
    });
  }

  function pauseWithAlarm(pauseCause: PauseCause): void {
    stopSampling(pauseCause);
    sound.playSound('alarm');
  }

  function startSampling({ source }: Header): void {
    unsubscribe?.();
    store.setState({ status: 'recording', pauseCause: null });
    unsubscribe = subscribeToSamples(providers, source, sample =>
      enqueue(() =>
        handleSample(sample).catch(error => {
          crashReporter.captureError(error);
          pauseWithAlarm('writeFailed');
        }),
      ),
    );
  }

  async function writeHeader(header: Header | null): Promise<void> {
    await replaceRecording(database, target, header);
    store.setState({ header });
  }

  async function handleSample(sample: PositionSample | null): Promise<void> {
    const { status, header, hasPosition, pointCount } = store.getState();
    if (status !== 'recording' || !header) {
      return;
    }
    if (hasPosition !== (sample !== null)) {
      store.setState({ hasPosition: !hasPosition });
    }
    if (pointCount >= MAX_RECORDED_POINT_COUNT) {
      pauseWithAlarm('pointLimit');
    } else if (sample) {
      await appendSample(header, sample, hasPosition);
    } else if (hasPosition) {
      sound.playSound('alarm');
    }
  }

  async function appendSample(
    header: Header,
    { position, isRtkFixed }: PositionSample,
    isContinuous: boolean,
  ): Promise<void> {
    const { segments, pointCount, lengthM } = store.getState();
    const { minStepM, maxStepM } = SAMPLING_BY_SOURCE[header.source.kind];
    const previous = segments.at(-1)?.at(-1);
    const stepM = previous ? computeDistanceM(previous, position) : Infinity;
    if (stepM < minStepM) {
      return;
    }
    if (header.isRtkFixed && !isRtkFixed) {
      await writeHeader({ ...header, isRtkFixed });
    }
    const isGap = stepM > (isContinuous ? maxStepM : 2 * minStepM);
    const segmentIndex = segments.length - (isGap ? 0 : 1);
    const key = getSegmentKey(header, segmentIndex);
    await database.recordings.appendPoint(key, position);
    store.setState({
      segments: [
        ...segments.slice(0, segmentIndex),
        (segments[segmentIndex] ?? []).concat(position),
      ],
      pointCount: pointCount + 1,
      lengthM: lengthM + (isGap ? 0 : stepM),
    });
  }

  async function restore(): Promise<EditorState | undefined> {
    const header = (await findRecording(database, target)) as
      | Header
      | undefined;
    const segments = header ? await readSegments(database, header) : [];
    store.setState({ header: header ?? null, ...measureLine(segments) });
    stopSampling(segments.length > 0 ? 'restored' : null);
    return header?.editorState;
  }

  async function start(
    source: PositionSource,
    editorState: EditorState,
  ): Promise<void> {
    const header = {
      id: createUuid(),
      target,
      source,
      isRtkFixed: source.kind === 'terminal',
      editorState,
    };
    await writeHeader(header);
    stopSampling(null);
    startSampling(header);
  }

  function resume(): void {
    const { status, header } = store.getState();
    if (status === 'paused' && header) {
      startSampling(header);
    }
  }

  async function removeLastSegment(): Promise<void> {
    const { header, segments } = store.getState();
    if (header && segments.length > 1) {
      stopSampling('user');
      const key = getSegmentKey(header, segments.length - 1);
      await database.recordings.delete(key);
      store.setState(measureLine(segments.slice(0, -1)));
    }
  }

  async function deletePoints(retainedHeader: Header | null): Promise<void> {
    stopSampling(null);
    await writeHeader(
      retainedHeader && { ...retainedHeader, id: createUuid() },
    );
  }

  return {
    store,
    restore: () => enqueue(restore),
    start: (source, editorState) => enqueue(() => start(source, editorState)),
    pause: () => enqueue(() => stopSampling('user')),
    resume: () => enqueue(resume),
    removeLastSegment: () => enqueue(removeLastSegment),
    finish: () => enqueue(() => stopSampling(null)),
    cancel: () => enqueue(() => deletePoints(store.getState().header)),
    discard: () => enqueue(() => deletePoints(null)),
    dispose: () => enqueue(() => unsubscribe?.()),
  };
}
