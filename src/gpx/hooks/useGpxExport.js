import { useState } from 'react';

import { useApp } from '../../app/useApp';
import { MAX_FILE_BYTE_COUNT } from '../services/parseImportFile';
import { shareGpx } from '../services/shareGpx';

/** Returns `exportGpx(title, { routes, waypoints })`, which reports only problems, and its state. */
export function useGpxExport() {
  const app = useApp();
  const [isExporting, setIsExporting] = useState(false);

  async function exportGpx(title, items) {
    setIsExporting(true);
    try {
      const byteCount = await shareGpx(app, title, items);
      if (byteCount > MAX_FILE_BYTE_COUNT) {
        app.toast.show('That file is too big to import back. Export long tracks one at a time.');
      }
    } catch (error) {
      app.toast.show(
        error.code === 'DISK_FULL'
          ? 'Your phone is too full to export. Free up some space and try again.'
          : 'That couldn’t be exported. Try again.',
      );
    }
    setIsExporting(false);
  }

  return { exportGpx, isExporting };
}
