import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { createRoot } from 'react-dom/client';
import { AppRoot } from '../../src/app/AppRoot';
import { createDevEnvironment } from './createDevEnvironment';
import { DevPanel } from './panel/DevPanel';

const LOCK_NOTICE_DELAY_MS = 1000;

const appRoot = createRoot(document.getElementById('app')!);
const iconFont = new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`);
document.fonts.add(iconFont);
void iconFont.load();

const lockNoticeTimer = setTimeout(
  () =>
    appRoot.render(
      <p>
        Furrowline is open in another tab, which holds its database. Close that
        tab, or use a private window as a second device.
      </p>,
    ),
  LOCK_NOTICE_DELAY_MS,
);

void navigator.locks.request('furrowline-database', async () => {
  clearTimeout(lockNoticeTimer);
  const environment = await createDevEnvironment();
  Object.assign(window, {
    furrowlineDev: environment,
    // Android unmounts the app, and keeps its process, when the user closes it during a job.
    unmountFurrowline: () => appRoot.unmount(),
  });
  appRoot.render(
    <AppRoot pendingServices={Promise.resolve(environment.app)} />,
  );
  createRoot(document.getElementById('dev-panel')!).render(
    <DevPanel environment={environment} />,
  );
  // The document's language selects between Japanese and Korean glyph forms.
  const { i18n } = environment.app;
  document.documentElement.lang = i18n.language;
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  // Holds the lock until the page closes.
  await new Promise(() => {});
});
