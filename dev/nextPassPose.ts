import type { AppServices } from '../src/app/createServices';
import type { Pose } from './simulator/tractor';

/** Returns the pose from which the open job can start or resume, or null. */
export function getNextPassPose({ session }: AppServices): Pose | null {
  const jobController =
    session.store.getState().account?.services.jobController;
  const approach = jobController?.store.getState().guidance?.approach;
  return approach
    ? { ...approach.position, headingDeg: approach.headingDeg }
    : null;
}
