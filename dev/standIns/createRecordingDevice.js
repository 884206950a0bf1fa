/**
 * The `device` service, writing each effect to `device.records` instead of the phone.
 * `device.answers` holds what the user answers: `isPhotoPermissionGranted` and `document`
 * (`{ name, text }`, or null to cancel the picker).
 */
export function createRecordingDevice() {
  const records = {
    clipboardText: null,
    sharedTexts: [],
    sharedFiles: [],
    openedUrls: [],
    savedPhotoUris: [],
    keepAwakeTags: [],
    systemSettingsOpenCount: 0,
    hapticCount: 0,
    isSplashScreenHidden: false,
  };
  const answers = { isPhotoPermissionGranted: true, document: null };

  return {
    appVersion: '1.0.0',
    createId: () => crypto.randomUUID(),
    async copyText(text) {
      records.clipboardText = text;
    },
    async shareText(text) {
      records.sharedTexts.push(text);
    },
    async shareFile(uri, { mimeType }) {
      records.sharedFiles.push({ uri, mimeType });
    },
    async openWebPage(url) {
      records.openedUrls.push(url);
    },
    async openSystemSettings() {
      records.systemSettingsOpenCount += 1;
    },
    triggerHaptic() {
      records.hapticCount += 1;
    },
    hideSplashScreen() {
      records.isSplashScreenHidden = true;
    },
    keepAwake(tag) {
      records.keepAwakeTags.push(tag);
      return () => {
        records.keepAwakeTags = records.keepAwakeTags.filter((heldTag) => heldTag !== tag);
      };
    },
    async pickDocument() {
      if (!answers.document) return null;
      const bytes = new TextEncoder().encode(answers.document.text);
      return { name: answers.document.name, byteCount: bytes.length, readBytes: async () => bytes };
    },
    requestPhotoPermission: async () => answers.isPhotoPermissionGranted,
    async savePhoto(uri) {
      if (!answers.isPhotoPermissionGranted) throw new Error('Photo permission is denied.');
      records.savedPhotoUris.push(uri);
    },

    records,
    answers,
  };
}
