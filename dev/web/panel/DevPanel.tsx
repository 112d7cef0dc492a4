import { useState, type ReactElement } from 'react';
import { getNextPassPose } from '../../nextPassPose';
import type { DevEnvironment } from '../createDevEnvironment';
import { DeviceSection } from './DeviceSection';
import { ServerSection } from './ServerSection';
import { TerminalSection } from './TerminalSection';

/** Up to a tablet's width, the app fills the page. */
const MAX_COLLAPSED_WIDTH = 1280;

export function DevPanel({
  environment,
}: {
  environment: DevEnvironment;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(window.innerWidth > MAX_COLLAPSED_WIDTH);
  if (!isOpen) {
    return <button onClick={() => setIsOpen(true)}>Dev panel</button>;
  }
  return (
    <aside>
      <header>
        <h1>Dev panel</h1>
        <button onClick={() => setIsOpen(false)}>Hide</button>
      </header>
      <ServerSection auth={environment.app.auth} />
      <TerminalSection
        {...environment}
        getNextPassPose={() => getNextPassPose(environment.app)}
      />
      <DeviceSection store={environment.device} />
    </aside>
  );
}
