import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

import { createRecordingDevice } from '../standIns/createRecordingDevice';

/** The recording `device` service with the browser's file picker and view capture. */
export function createBrowserDevice() {
  return {
    ...createRecordingDevice(),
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
