import type { Route } from '@furrowline/contracts';
import type { RouteContext } from '../../domain/guidance/nextPass';
import type { PassFitter } from '../../domain/guidance/passFitting';
import { fitRoute } from '../../domain/guidance/routeFitting';
import { runTask } from '../../domain/tasks';

/** The route on the map. Fitting a large one to a nudge takes up to a second, so the previous one stays meanwhile. */
export class DisplayedRoute {
  route: Route;
  private fitPass: PassFitter | null = null;
  private controller: AbortController | null = null;

  constructor(
    private readonly plannedRoute: Route,
    private readonly onChange: () => void,
    private readonly onError: (error: unknown) => void,
  ) {
    this.route = plannedRoute;
  }

  /** Has no effect when the nudge and the field are unchanged since the last call. */
  refreshRoute({ model, progress: { offset }, fitPass }: RouteContext): void {
    if (fitPass === this.fitPass) {
      return;
    }
    this.fitPass = fitPass;
    this.cancelFitting();
    if (offset.x === 0 && offset.y === 0) {
      this.route = this.plannedRoute;
      return;
    }
    this.controller = new AbortController();
    const { signal } = this.controller;
    runTask(fitRoute(model, fitPass), { signal })
      .then(segments => {
        if (!signal.aborted) {
          this.route = { ...this.plannedRoute, segments };
          this.onChange();
        }
      })
      .catch(error => signal.aborted || this.onError(error));
  }

  cancelFitting(): void {
    this.controller?.abort();
  }
}
