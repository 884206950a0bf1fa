import { useState } from 'react';

import { useApp } from '../../app/useApp';
import { shareGpx } from '../services/shareGpx';

/** Returns `exportGpx(title, { routes, waypoints })` and its state. Messages are toasts. */
export function useGpxExport() {
  const app = useApp();
  const [isExporting, setIsExporting] = useState(false);

  async function exportGpx(title, items) {
    setIsExporting(true);
    try {
      const fileCount = await shareGpx(app, title, items);
      if (fileCount > 1) app.toast.show(`Your backup is in ${fileCount} files. Keep them all.`);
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
