/** Resolves once the next frame is drawn, so that slow work does not delay it. */
export function waitForPaint(): Promise<void> {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
}
