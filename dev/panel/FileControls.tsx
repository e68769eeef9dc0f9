import { useState } from 'react';
import type { ReactElement } from 'react';

import type { FakeFiles } from '../../test/fakes/files';

import { Checkbox, Section } from './controls';
import type { ControlsProps } from './controls';

type SharedFile = FakeFiles['sharedFiles'][number];

function downloadFile({ name, mimeType, text }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stands in for the system's file picker and share sheet. */
export function FileControls({ fakes: { files } }: ControlsProps): ReactElement {
  const [status, setStatus] = useState('Select a file here before choosing one in the app.');

  function setNextFile(name: string, content: string | Uint8Array): void {
    files.setNextPickedFile(name, content);
    setStatus(`The app's picker will return ${name}.`);
  }

  async function selectFile(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (file) setNextFile(file.name, new Uint8Array(await file.arrayBuffer()));
    // Lets the same file be selected again.
    input.value = '';
  }

  function handleLastSharedFile(handleFile: (file: SharedFile) => void): void {
    const file = files.sharedFiles.at(-1);
    if (file) handleFile(file);
    else setStatus('The app has not shared a backup or CSV file yet.');
  }

  return (
    <Section title="Files">
      <label>
        Next picked file
        <input type="file" onChange={(event) => void selectFile(event.target)} />
      </label>
      <button onClick={() => handleLastSharedFile(({ name, text }) => setNextFile(name, text))}>
        Pick the last shared file
      </button>
      <button onClick={() => handleLastSharedFile(downloadFile)}>
        Download the last shared file
      </button>
      <Checkbox
        label="Fail sharing"
        initialValue={files.failsSharing}
        onChange={(failsSharing) => Object.assign(files, { failsSharing })}
      />
      <p role="status">{status}</p>
    </Section>
  );
}
