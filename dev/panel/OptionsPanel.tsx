import type { ReactElement } from 'react';
import {
  getPreviewOption,
  PREVIEW_OPTIONS,
  type PreviewOptionName,
  setPreviewOption,
} from '../previewOptions';

const OPTION_LABELS: [PreviewOptionName, string][] = [
  ['data', 'Data'],
  ['billing', 'Store'],
  ['camera', 'Camera'],
  ['detector', 'Recognition'],
  ['database', 'Database'],
  ['files', 'Files'],
  ['platform', 'Platform'],
  ['textSize', 'Text size (%)'],
];

export default function OptionsPanel(): ReactElement {
  return (
    <aside className="panel">
      <h2>Browser preview</h2>
      <p>
        This is the phone app on real SQLite. The store, camera and share sheet
        are stand-ins: nothing is charged, and exports download.
      </p>
      <p>
        The camera’s drawn scenes have canned labels; tap the viewfinder for the
        next one. A photo you choose gets real text recognition, and real
        labelling if LABELER_MODEL_PATH names the model file.
      </p>
      {OPTION_LABELS.map(([name, label]) => (
        <label key={name}>
          {label}
          <select
            value={getPreviewOption(name)}
            onChange={event => setPreviewOption(name, event.target.value)}
          >
            {PREVIEW_OPTIONS[name].map(value => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
    </aside>
  );
}
