import { createRoot } from 'react-dom/client';

import { ControlPanel, type ControlPanelProps } from './ControlPanel';
import './controlPanel.css';

/** The width from which preview.css draws the phone frame. */
const WIDE_WINDOW_QUERY = '(min-width: 900px)';

/** Renders the panel in its own React root, which is in the page only while the window is wide. */
export function mountControlPanel(props: ControlPanelProps): void {
  const aside = document.createElement('aside');
  aside.className = 'control-panel';
  aside.ariaLabel = 'Meter simulator';
  createRoot(aside).render(<ControlPanel {...props} />);

  const wideWindow = window.matchMedia(WIDE_WINDOW_QUERY);
  function updateAttachment(): void {
    if (wideWindow.matches) document.body.append(aside);
    else aside.remove();
  }
  wideWindow.addEventListener('change', updateAttachment);
  updateAttachment();
}
