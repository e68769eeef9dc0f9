import type { ReactElement } from 'react';

import { readPreviewOptions, SAMPLE_NAMES } from '../previewOptions';

import { Checkbox, Section, Select } from './controls';
import type { ControlsProps } from './controls';

const STORED_DIARY = 'stored in this browser';

export function DiaryControls({ fakes: { storage, system } }: ControlsProps): ReactElement {
  return (
    <Section title="Diary and phone">
      <Select
        label="Diary"
        options={[STORED_DIARY, ...SAMPLE_NAMES]}
        initialValue={readPreviewOptions().sample ?? STORED_DIARY}
        onChange={(name) => location.assign(name === STORED_DIARY ? '/' : `/?sample=${name}`)}
      />
      <Checkbox
        label="Fail writes"
        initialValue={storage.failsWrites}
        onChange={(failsWrites) => Object.assign(storage, { failsWrites })}
      />
      <Select
        label="Font scale"
        options={['1', '1.3', '1.6', '2']}
        initialValue={String(system.getFontScale())}
        onChange={(fontScale) => system.setFontScale(Number(fontScale))}
      />
    </Section>
  );
}
