// @sentry/react-native builds its events with this package's client.
import * as Sentry from '@sentry/browser';
import { createCrashReporter } from './crashReporter';

function startReporter(sendRequest) {
  const init = jest.fn(options =>
    Sentry.init({
      ...options,
      transport: transportOptions =>
        Sentry.createTransport(transportOptions, sendRequest),
    }),
  );
  const reporter = createCrashReporter(
    { ...Sentry, init },
    'https://key@sentry.invalid/1',
  );
  return { reporter, options: init.mock.calls[0][0] };
}

afterEach(() => Sentry.close());

test('no coordinate leaves in any event', async () => {
  const bodies = [];
  const { reporter } = startReporter(async ({ body }) => {
    bodies.push(body);
    return { statusCode: 200 };
  });
  const position = { lat: 43.2187654, lon: 141.7298765 };
  Sentry.addBreadcrumb({ category: 'xhr', data: { url: '/19/468553/192133' } });
  Sentry.setExtra('position', position);
  Sentry.setContext('position', position);
  Sentry.setTag('lat', position.lat);
  reporter.addJobBreadcrumb({ from: 'running', to: 'paused', cause: 'fix' });
  reporter.captureError(new Error(`bad point ${JSON.stringify(position)}`));
  reporter.captureError(new Error('outer', { cause: new Error('43,2187654') }));
  reporter.captureError(new Error('latE7=432187654 ４３．２１８７６５４'));
  reporter.captureError(`${position.lon}`);
  reporter.captureError(position);
  await Sentry.flush();

  const payload = bodies.join('\n');
  expect(payload.match(/"type":"event"/g)).toHaveLength(5);
  expect(payload).toContain('bad point');
  expect(payload).toContain('{"from":"running","to":"paused","cause":"fix"}');
  expect(payload).not.toMatch(/2187654|7298765|468553\/|２１８/);
});

test('an unreachable Sentry is silent', async () => {
  const logError = jest.spyOn(console, 'error');
  const sendRequest = jest.fn().mockRejectedValue(new Error('unreachable'));
  startReporter(sendRequest).reporter.captureError(new Error('failure'));
  await Sentry.flush();
  expect(sendRequest).toHaveBeenCalled();
  expect(logError).not.toHaveBeenCalled();
});

test('native network breadcrumbs are off', () => {
  expect(startReporter(async () => ({})).options).toMatchObject({
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
  });
});

test('only the last unsent event is cached', () => {
  expect(startReporter(async () => ({})).options).toMatchObject({
    maxCacheItems: 1,
    enableAutoSessionTracking: false,
  });
});
