import { renderPreviewShell } from './browser/shell/renderPreviewShell';
import { startBrowserApp } from './browser/startBrowserApp';

const MIN_SHELL_WIDTH = 720;

// A wide window shows the shell, whose iframe loads this entry again at phone size.
if (window.innerWidth >= MIN_SHELL_WIDTH) {
  renderPreviewShell();
} else {
  startBrowserApp();
}
