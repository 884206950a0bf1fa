import { Fragment, useState } from 'react';

import { LANDMARKS } from '../../sampleDistrict/landmarks';
import DeviceLog from './DeviceLog';

const NETWORK_STATES = { Online: true, 'Airplane mode': false };
const SERVER_FAULTS = {
  Working: null,
  'Slow (3 s)': { type: 'delay', delayMs: 3000 },
  'Times out': { type: 'hang' },
  'Bad key (400)': { type: 'status', status: 400 },
  'Refuses (403)': { type: 'status', status: 403 },
  'Rate limited (429)': { type: 'status', status: 429 },
  'Captive portal': { type: 'captivePortal' },
};
const POSITIONS = {
  'On conservation land': LANDMARKS.ecologicalArea.coordinates,
  'In a hunting area': LANDMARKS.permittedHuntingArea.coordinates,
  'In a reserve': LANDMARKS.reserve.coordinates,
  'Near a boundary': LANDMARKS.nearEdge.coordinates,
  'On an unformed road': LANDMARKS.unformedRoad.coordinates,
  'On farmland': LANDMARKS.noAccess.coordinates,
  'Outside the data': LANDMARKS.outsideCoverage.coordinates,
  'No GPS fix': null,
};
const ACCURACIES_M = { '8 m': 8, '40 m': 40, '250 m': 250 };
const LOCATION_PERMISSIONS = {
  'Ask, then allow': { status: 'undetermined', isApproximate: false },
  'Approximate only': { status: 'granted', isApproximate: true },
  Denied: { status: 'denied' },
};
const PHOTO_PERMISSIONS = { Allowed: true, Denied: false };
const FONT_SCALES = { '100%': 1, '150%': 1.5, '200%': 2 };

function Select({ label, options, onSelect }) {
  return (
    <label>
      {label}
      <select onChange={(event) => onSelect(options[event.target.value])}>
        {Object.keys(options).map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

/** Controls for the stand-in services of the app in the frame. */
export default function ControlPanel({ getPreview, onRestart }) {
  const [restartCount, setRestartCount] = useState(0);
  const setFault = (configName) => (fault) =>
    fetch(new URL('/_control/fault', getPreview().config[configName]), {
      method: 'PUT',
      body: JSON.stringify(fault),
    });

  function updateFix(changes) {
    const { location } = getPreview();
    const { coordinates = null, accuracyM } = { ...location.state.fix, ...changes };
    location.setPosition(coordinates, { accuracyM });
  }

  function restartApp() {
    setRestartCount(restartCount + 1);
    onRestart();
  }

  const moveToMapCenter = () =>
    updateFix({ coordinates: getPreview().map.getInstance().getCenter().toArray() });

  return (
    <aside className="panel">
      <h1>Preview controls</h1>
      <p>These drive the stand-ins. They are not part of the app.</p>
      <Select
        label="Network"
        options={NETWORK_STATES}
        onSelect={(isConnected) => getPreview().network.setConnected(isConnected)}
      />
      <Select label="File store" options={SERVER_FAULTS} onSelect={setFault('fileStoreUrl')} />
      <Select label="Map provider" options={SERVER_FAULTS} onSelect={setFault('mapProviderUrl')} />
      <Select
        label="GPS position"
        options={POSITIONS}
        onSelect={(coordinates) => updateFix({ coordinates })}
      />
      <Select
        label="GPS accuracy"
        options={ACCURACIES_M}
        onSelect={(accuracyM) => updateFix({ accuracyM })}
      />
      <Select
        label="Location"
        options={LOCATION_PERMISSIONS}
        onSelect={(permission) => getPreview().location.configure(permission)}
      />
      {/* A restart resets these two. */}
      <Fragment key={restartCount}>
        <Select
          label="Photos"
          options={PHOTO_PERMISSIONS}
          onSelect={(isPhotoPermissionGranted) =>
            Object.assign(getPreview().device.answers, { isPhotoPermissionGranted })
          }
        />
        <Select
          label="Text size"
          options={FONT_SCALES}
          onSelect={(fontScale) => getPreview().setFontScale(fontScale)}
        />
      </Fragment>
      <div className="actions">
        <button onClick={moveToMapCenter}>GPS to map centre</button>
        <button onClick={restartApp}>Restart app</button>
      </div>
      <DeviceLog getPreview={getPreview} />
    </aside>
  );
}
