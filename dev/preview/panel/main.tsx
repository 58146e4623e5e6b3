/** The phone frame, and beside it the controls of the fakes. */
import { type ReactNode, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { AccountControls } from './AccountControls';
import { AlertControls } from './AlertControls';
import { CaptureControls } from './CaptureControls';
import { DeviceControls } from './DeviceControls';

function Preview(): ReactNode {
  const [app, setApp] = useState<Window['pacemark']>();
  return (
    <>
      <iframe
        className="phone"
        title="Phone"
        src="./phone.html"
        onLoad={(event) => setApp(event.currentTarget.contentWindow?.pacemark)}
      />
      {app && (
        <aside aria-label="Dev panel">
          <AccountControls {...app} />
          <DeviceControls {...app} />
          <CaptureControls {...app} />
          <AlertControls {...app} />
        </aside>
      )}
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
