import { Map as MapLibreMap, type MapOptions } from 'maplibre-gl';

/** A frame on a GPU blocks the main thread for less than this. */
const UNPACED_FRAME_MS = 8;
const DELAY_PER_FRAME_MS = 4;
/** Lets the browser paint the views around the map first. */
const MIN_DELAY_MS = 20;
const MAX_DELAY_MS = 1500;
const MAX_TILE_DELAY_MS = 500;
/** Frames until a new source shows: it loads, requests its tiles and is drawn. */
const NEW_SOURCE_FRAME_COUNT = 3;

/**
 * Draws few frames, because software WebGL blocks the main thread, which the
 * simulator and the job share. A frame waits for the tiles that are loading and,
 * unless a source is new, in proportion to the cost of the previous frame.
 */
export class PacedMap extends MapLibreMap {
  private unpacedFrameCount = 0;
  private earliestFrameTimeMs = 0;
  private requestTimeMs: number | undefined;
  private frameTimer: number | undefined;

  constructor(options: MapOptions) {
    super(options);
    this.on('render', () => this.measureFrame());
  }

  override addSource(...args: Parameters<MapLibreMap['addSource']>): this {
    this.unpacedFrameCount = NEW_SOURCE_FRAME_COUNT;
    return super.addSource(...args);
  }

  override triggerRepaint(): void {
    // A pan or pinch advances only in rendered frames.
    if (!this.style || this.isMoving()) {
      super.triggerRepaint();
      return;
    }
    this.requestTimeMs ??= performance.now();
    const frameTimeMs = Math.max(
      this.requestTimeMs +
        (this.areTilesLoaded() ? MIN_DELAY_MS : MAX_TILE_DELAY_MS),
      this.unpacedFrameCount > 0 ? 0 : this.earliestFrameTimeMs,
    );
    clearTimeout(this.frameTimer);
    this.frameTimer = window.setTimeout(() => {
      this.requestTimeMs = undefined;
      super.triggerRepaint();
    }, frameTimeMs - performance.now());
  }

  private measureFrame(): void {
    this.unpacedFrameCount -= 1;
    const startTimeMs = performance.now();
    // The next task runs after the browser has composited this frame.
    setTimeout(() => {
      const endTimeMs = performance.now();
      const excessMs = endTimeMs - startTimeMs - UNPACED_FRAME_MS;
      this.earliestFrameTimeMs =
        endTimeMs + Math.min(MAX_DELAY_MS, excessMs * DELAY_PER_FRAME_MS);
    });
  }
}
