import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as MediaLibrary from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const logFailure = (operation) => (error) => console.warn(`${operation} failed: ${error.message}`);

function triggerHaptic() {
  // Android's haptic constants need no VIBRATE permission; `impactAsync` does.
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  feedback.catch(logFailure('Haptic feedback'));
}

function keepAwake(tag) {
  const activation = activateKeepAwakeAsync(tag).catch(logFailure(`Acquiring wake lock "${tag}"`));
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(logFailure(`Releasing "${tag}"`));
  };
}

async function pickDocument() {
  // GPX and KML have no media type that both platforms know, so every file is offered.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, byteCount: file.size, readBytes: () => file.bytes() };
}

async function requestPhotoPermission() {
  const isWriteOnly = true;
  const readPermissions = [];
  return (await MediaLibrary.requestPermissionsAsync(isWriteOnly, readPermissions)).granted;
}

/** The `device` service: clipboard, share sheet, photo library and the other system features. */
export const device = {
  appVersion: Constants.expoConfig?.version,
  createId: () => randomUUID(),
  copyText: (text) => setStringAsync(text),
  // Android ignores `url`, so links travel in the message.
  shareText: (text) => Share.share({ message: text }),
  shareFile: (uri, { mimeType }) => shareAsync(uri, { mimeType }),
  openWebPage: (url) => openBrowserAsync(url),
  openSystemSettings: () => Linking.openSettings(),
  hideSplashScreen: () => SplashScreen.hide(),
  triggerHaptic,
  keepAwake,
  pickDocument,
  requestPhotoPermission,
  savePhoto: (uri) => MediaLibrary.Asset.create(uri),
  /** Resolves to a Base64 PNG of the view at the screen's resolution. Not for a live map. */
  captureView: (viewRef) => captureRef(viewRef, { format: 'png', result: 'base64' }),
};
