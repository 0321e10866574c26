/** The wide-window page: the app in a phone-sized frame, and the control panel beside it. */
import { useEffect, useRef, useState, type ReactElement } from 'react';
import DevicePanel from './DevicePanel';
import IdentifierPanel from './IdentifierPanel';

const URL_SYNC_INTERVAL_MS = 400;

export default function PreviewShell(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [initialUrl] = useState(window.location.pathname);

  useEffect(() => {
    const timer = setInterval(() => {
      const frameLocation = frameRef.current?.contentWindow?.location;
      if (
        frameLocation?.origin === window.location.origin &&
        frameLocation.pathname !== window.location.pathname
      ) {
        window.history.replaceState(null, '', frameLocation.pathname);
      }
    }, URL_SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <main className="shell">
      <iframe
        ref={frameRef}
        title="Pugmark"
        src={initialUrl}
        allow="camera; geolocation"
      />
      <aside>
        <h1>Pugmark preview</h1>
        <IdentifierPanel />
        <DevicePanel
          onRelaunchApp={() =>
            frameRef.current?.contentWindow?.location.reload()
          }
          onResumeApp={() =>
            frameRef.current?.contentDocument?.dispatchEvent(
              new Event('visibilitychange'),
            )
          }
        />
      </aside>
    </main>
  );
}
