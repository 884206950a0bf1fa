import './previewShell.css';

import { useRef } from 'react';
import { createRoot } from 'react-dom/client';

import { LANDMARKS } from '../../sampleDistrict/landmarks';
import { formatLaunchQuery } from '../launchOptions';
import ControlPanel from './ControlPanel';

const INITIAL_LOCATION = {
  fix: { coordinates: LANDMARKS.ecologicalArea.coordinates, accuracyM: 8, timestamp: Date.now() },
  headingDeg: 40,
};

const formatAppUrl = (options) => `/${formatLaunchQuery({ hasInsets: true, ...options })}`;

function PreviewShell() {
  const frameRef = useRef(null);
  const getPreview = () => frameRef.current.contentWindow.preview;

  async function restartApp() {
    const { network, location, saveStorage } = getPreview();
    await saveStorage();
    frameRef.current.contentWindow.location.replace(
      formatAppUrl({ isConnected: network.getIsConnected(), location: location.state }),
    );
  }

  return (
    <main className="shell">
      <div className="phone">
        <iframe
          ref={frameRef}
          title="Fenceline"
          src={formatAppUrl({ location: INITIAL_LOCATION })}
        />
      </div>
      <ControlPanel getPreview={getPreview} onRestart={restartApp} />
    </main>
  );
}

/** Shows the app in a phone-size frame beside the controls of the stand-in services. */
export function renderPreviewShell() {
  createRoot(document.getElementById('root')).render(<PreviewShell />);
}
