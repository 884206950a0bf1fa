import { drawAsImage } from '@shopify/react-native-skia';
import { useState } from 'react';

import { useApp } from '../../app/useApp';
import { yieldToEventLoop } from '../../app/yieldToEventLoop';
import AnnotatedMap from '../components/AnnotatedMap';

// One path for every export: the receiving app may read the file after the share sheet closes.
const EXPORT_PATH = 'screenshot/Fenceline-map.png';

/** Draws `scene` at the resolution of its image, writes it as a PNG and returns the file's URI. */
async function writeScreenshot(temporaryFiles, scene) {
  const pixelSize = { width: scene.image.width(), height: scene.image.height() };
  const scale = pixelSize.width / scene.size.width;
  const image = await drawAsImage(<AnnotatedMap {...scene} scale={scale} />, pixelSize);
  await temporaryFiles.writeBytes(EXPORT_PATH, image.encodeToBytes());
  image.dispose();
  return temporaryFiles.getUri(EXPORT_PATH);
}

/**
 * Saves or shares `scene`, the props of `AnnotatedMap`. `pendingAction` is `save` or `share`;
 * `failure` is one of those or `permission`. `savedAnnotations` is the list that was last saved.
 */
export function useScreenshotExport(scene) {
  const { services, toast } = useApp();
  const { device, temporaryFiles } = services;
  const [pendingAction, setPendingAction] = useState(null);
  const [failure, setFailure] = useState(null);
  const [savedAnnotations, setSavedAnnotations] = useState(null);

  async function runAction(action, execute) {
    setPendingAction(action);
    setFailure(null);
    try {
      // Encoding blocks the thread, so the busy state renders first.
      await yieldToEventLoop();
      await execute();
    } catch (error) {
      console.warn(`Screenshot action "${action}" failed: ${error.message}`);
      setFailure(action);
    } finally {
      setPendingAction(null);
    }
  }

  const saveToPhotos = () =>
    runAction('save', async () => {
      if (!(await device.requestPhotoPermission())) {
        setFailure('permission');
        return;
      }
      await device.savePhoto(await writeScreenshot(temporaryFiles, scene));
      setSavedAnnotations(scene.annotations);
      toast.show('Saved to your photos');
    });

  const shareImage = () =>
    runAction('share', async () =>
      device.shareFile(await writeScreenshot(temporaryFiles, scene), { mimeType: 'image/png' }),
    );

  return { pendingAction, failure, savedAnnotations, saveToPhotos, shareImage };
}
