import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import { createRecordingDevice } from '../standIns/createRecordingDevice';

// The app may delete a file once it is shared or saved, so the record keeps a copy.
async function copyToObjectUrl(uri, type) {
  const bytes = await (await fetch(uri)).arrayBuffer();
  return URL.createObjectURL(new Blob([bytes], { type }));
}

/** The recording `device` service with the browser's file picker and view capture. */
export function createBrowserDevice() {
  const device = createRecordingDevice();
  return {
    ...device,
    shareFile: async (uri, options) =>
      device.shareFile(await copyToObjectUrl(uri, options.mimeType), options),
    savePhoto: async (uri) => device.savePhoto(await copyToObjectUrl(uri, 'image/png')),
    captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'base64' }),
    async pickDocument() {
      const { assets } = await getDocumentAsync();
      if (!assets) return null;
      const { file } = assets[0];
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      return { name: file.name, byteCount: file.size, readBytes };
    },
  };
}
