import { Map as MapLibreMap, type MapOptions } from 'maplibre-gl';

/** A frame on a GPU blocks the main thread for less than this. */
const UNPACED_FRAME_MS = 8;
const DELAY_PER_FRAME_MS = 4;
const MAX_DELAY_MS = 1500;

/**
 * Delays each frame in proportion to the cost of the previous one. Software
 * WebGL blocks the main thread, which the simulator and the job share.
 */
export class PacedMap extends MapLibreMap {
  private isDelaying = false;
  private isRepaintRequested = false;

  constructor(options: MapOptions) {
    super(options);
    this.once('idle', () => this.on('render', () => this.delayNextFrame()));
  }

  override triggerRepaint(): void {
    this.isRepaintRequested = this.isDelaying;
    if (!this.isDelaying) {
      super.triggerRepaint();
    }
  }

  private async delayNextFrame(): Promise<void> {
    // A pan or pinch advances only in rendered frames.
    if (this.isDelaying || this.isMoving()) {
      return;
    }
    this.isDelaying = true;
    const startTimeMs = performance.now();
    // The next task runs after the browser has composited this frame.
    await new Promise(resolve => setTimeout(resolve));
    const excessMs = performance.now() - startTimeMs - UNPACED_FRAME_MS;
    await new Promise(resolve =>
      setTimeout(
        resolve,
        Math.min(MAX_DELAY_MS, excessMs * DELAY_PER_FRAME_MS),
      ),
    );
    this.isDelaying = false;
    if (this.isRepaintRequested) {
      this.triggerRepaint();
    }
  }
}
