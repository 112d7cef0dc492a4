import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each would start a renderer process for every browser context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last --disable-features, so these repeat Playwright's.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'DialMediaRouteProvider',
  'GlobalMediaControls',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'Translate',
];

export const PHONE_VIEWPORT = { width: 360, height: 740 };
export const TABLET_VIEWPORT = { width: 1280, height: 800 };

/** Selects the browser at `CHROMIUM_PATH`, else one on `PATH`, else Playwright's own. */
export function getLaunchOptions(...extraArguments: string[]): LaunchOptions {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    );
  return {
    executablePath: process.env.CHROMIUM_PATH ?? candidates.find(existsSync),
    args: [`--disable-features=${DISABLED_FEATURES.join()}`, ...extraArguments],
  };
}
