import type { ReactElement } from 'react';

import { CameraControls } from './CameraControls';
import type { ControlsProps } from './controls';
import { DiaryControls } from './DiaryControls';
import { FileControls } from './FileControls';
import { NotificationControls } from './NotificationControls';
import { ReportControls } from './ReportControls';

const PANEL_CSS = `
  .panel { position: absolute; left: 100%; top: 0; bottom: 0; width: 350px; margin-left: 32px;
    overflow-y: auto; color: #d5d8f2; font: 14px system-ui, sans-serif; color-scheme: dark }
  .panel fieldset { display: grid; gap: 8px; margin: 0 0 12px; padding: 12px; min-width: 0;
    border: 1px solid #ffffff24; border-radius: 12px }
  .panel legend { padding: 0 6px; color: #fff; font-weight: 600 }
  .panel label { display: flex; align-items: center; justify-content: space-between; gap: 8px }
  .panel input, .panel select, .panel button { accent-color: #33dda0; font: inherit; max-width: 200px }
  .panel a { color: #33dda0 }
  .panel p { margin: 0 }`;

/** Operates the fakes that stand in for the phone. */
export function ControlPanel({ fakes }: ControlsProps): ReactElement {
  return (
    <aside className="panel" aria-label="Control panel">
      <style>{PANEL_CSS}</style>
      <DiaryControls fakes={fakes} />
      <CameraControls fakes={fakes} />
      <NotificationControls fakes={fakes} />
      <FileControls fakes={fakes} />
      <ReportControls fakes={fakes} />
    </aside>
  );
}
