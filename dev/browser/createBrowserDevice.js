import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import { createRecordingDevice } from '../standIns/createRecordingDevice';

function captureView(viewRef) {
  // html2canvas blurs the CSS background that `Image` draws, but not its transparent <img> copy.
  viewRef.current.querySelectorAll('img').forEach((image) => {
    Object.assign(image.style, { opacity: 1, zIndex: 0 });
  });
  return captureRef(viewRef, { format: 'png', result: 'base64' });
}

/** The recording `device` service with the browser's file picker and view capture. */
export function createBrowserDevice() {
  return {
    ...createRecordingDevice(),
    captureView,
    async pickDocument() {
      const { assets } = await getDocumentAsync();
      if (!assets) return null;
      const { file } = assets[0];
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      return { name: file.name, byteCount: file.size, readBytes };
    },
  };
}
