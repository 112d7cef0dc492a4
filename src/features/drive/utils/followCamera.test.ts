import { buildPosition, TEST_ORIGIN } from '../../../../dev/testing/records';
import { projectToScreen } from '../../../shared/map/projection';
import { computeFollowCamera } from './followCamera';

const initialGeometry = {
  viewport: {
    centre: TEST_ORIGIN,
    zoom: 19,
    bearingDeg: 0,
    width: 360,
    height: 700,
  },
  insets: { top: 100, right: 0, bottom: 200, left: 0 },
};
const pose = { ...buildPosition(10, 20), headingDeg: 90 };

function followPose(geometry, nextPose, orientation) {
  return {
    ...geometry,
    viewport: {
      ...geometry.viewport,
      ...computeFollowCamera(geometry, nextPose, orientation),
    },
  };
}

test('heading up shows the pass ahead straight above the machine', () => {
  const { viewport } = followPose(initialGeometry, pose, 'headingUp');
  const ahead = projectToScreen(viewport, buildPosition(30, 20));
  expect(projectToScreen(viewport, pose).y).toBeCloseTo(380, 1);
  expect(ahead.x).toBeCloseTo(180, 1);
  expect(ahead.y).toBeLessThan(380);
});

test('position and heading noise at a standstill does not move the camera', () => {
  const geometry = followPose(initialGeometry, pose, 'headingUp');
  const noisyPose = { ...buildPosition(10.02, 20.02), headingDeg: 90.3 };
  expect(computeFollowCamera(geometry, noisyPose, 'headingUp')).toBeNull();
});

test('the bearing crosses north by the short way', () => {
  const { viewport } = followPose(
    initialGeometry,
    { ...pose, headingDeg: 350 },
    'headingUp',
  );
  expect(viewport.bearingDeg).toBeGreaterThan(350);
});

test('north up resets the bearing', () => {
  const geometry = followPose(initialGeometry, pose, 'headingUp');
  expect(followPose(geometry, pose, 'northUp').viewport.bearingDeg).toBe(0);
});
