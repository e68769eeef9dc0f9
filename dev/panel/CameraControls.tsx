import { useState, useSyncExternalStore } from 'react';
import type { ReactElement } from 'react';

import type { FakePulseCamera } from '../../test/fakes/pulseCamera';
import { parseRecording } from '../../test/fakes/recording';

import { Checkbox, Section, Select } from './controls';
import type { ControlsProps } from './controls';

const FAST_FORWARD_DURATION_SEC = 10;

function RecordingControl({ camera }: { camera: FakePulseCamera }): ReactElement {
  const [description, setDescription] = useState<string | null>(null);

  async function loadRecording(file: File): Promise<void> {
    try {
      const { frames, referenceBpm } = parseRecording(await file.text());
      camera.setState({ recording: frames });
      setDescription(`${file.name}: ${frames.length} frames, reference BPM ${referenceBpm}`);
    } catch {
      camera.setState({ recording: null });
      setDescription(`${file.name} is not JSON with "frames": [[timestampMs, red, green, blue]]`);
    }
  }

  function clearRecording(): void {
    camera.setState({ recording: null });
    setDescription(null);
  }

  if (description !== null) {
    return (
      <>
        <p role="status">{description}</p>
        <button onClick={clearRecording}>Use the generated signal</button>
      </>
    );
  }
  return (
    <label>
      Replay a recording
      <input
        type="file"
        accept=".json"
        onChange={(event) => {
          const file = event.target.files?.[0];
          if (file) void loadRecording(file);
        }}
      />
    </label>
  );
}

export function CameraControls({ fakes: { pulseCamera: camera } }: ControlsProps): ReactElement {
  const state = useSyncExternalStore(camera.subscribe, camera.getState);
  return (
    <Section title="Camera">
      <Select
        label="Finger"
        options={['present', 'absent', 'dim', 'saturated']}
        initialValue={state.finger}
        onChange={(finger) => camera.setState({ finger })}
      />
      <label>
        Heart rate: {state.bpm}
        <input
          type="range"
          min={30}
          max={240}
          value={state.bpm}
          onChange={(event) => camera.setState({ bpm: event.target.valueAsNumber })}
        />
      </label>
      <Checkbox
        label="Noise only"
        initialValue={!state.hasPulse}
        onChange={(isNoiseOnly) => camera.setState({ hasPulse: !isNoiseOnly })}
      />
      <RecordingControl camera={camera} />
      <Select
        // The app's permission request also changes this value.
        key={state.permission}
        label="Camera permission"
        options={['granted', 'undetermined', 'denied']}
        initialValue={state.permission}
        onChange={(permission) => camera.setState({ permission })}
      />
      <Select
        label="Answer to the camera prompt"
        options={['granted', 'denied']}
        initialValue={state.promptResult}
        onChange={(promptResult) => camera.setState({ promptResult })}
      />
      <Select
        label="Hardware"
        options={['available', 'noCamera', 'noTorch']}
        initialValue={state.availability}
        onChange={(availability) => camera.setState({ availability })}
      />
      <Select
        label="Camera fault"
        options={['none', 'startFailure', 'noFrames']}
        initialValue={state.fault}
        onChange={(fault) => camera.setState({ fault })}
      />
      <button onClick={() => camera.fastForward(FAST_FORWARD_DURATION_SEC * 1000)}>
        Fast-forward {FAST_FORWARD_DURATION_SEC} s
      </button>
      <button onClick={camera.interrupt}>Interrupt with a call</button>
    </Section>
  );
}
