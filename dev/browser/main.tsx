/** The preview's entry point: the app itself, or on a wide window a phone frame and the panel. */
import { createRoot } from 'react-dom/client';
import PreviewShell from './panel/PreviewShell';
import './preview.css';

const MIN_SHELL_WIDTH = 900;

async function startPreview(): Promise<void> {
  const root = createRoot(document.getElementById('root')!);
  if (window.innerWidth >= MIN_SHELL_WIDTH && window.self === window.top) {
    root.render(<PreviewShell />);
    return;
  }
  const { createPreviewApp } = await import('./createPreviewApp');
  const app = await createPreviewApp();
  // The launch benchmark measures from this mark.
  performance.mark('app-render');
  root.render(app);
}

startPreview();
