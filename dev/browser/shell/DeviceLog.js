import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 500;

function listEntries(records) {
  const entries = [
    { label: 'Clipboard', text: records.clipboardText },
    { label: 'Shared text', text: records.sharedTexts.at(-1) },
    { label: 'Shared file', url: records.sharedFiles.at(-1)?.uri },
    { label: 'Saved photo', url: records.savedPhotoUris.at(-1) },
    { label: 'Web link', url: records.openedUrls.at(-1) },
  ];
  return entries.filter((entry) => entry.text ?? entry.url);
}

/** Shows the last item that the app handed to the clipboard, share sheet, photos and browser. */
export default function DeviceLog({ getPreview }) {
  const [entries, setEntries] = useState([]);

  useEffect(() => {
    const timer = setInterval(() => {
      if (getPreview()) setEntries(listEntries(getPreview().device.records));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [getPreview]);

  return entries.map(({ label, text, url }) => (
    <p key={label} className="record">
      <b>{label}: </b>
      {text ?? (
        <a href={url} target="_blank" rel="noreferrer">
          open
        </a>
      )}
    </p>
  ));
}
