import { useState } from 'react';
import type { ReactElement } from 'react';

import { Checkbox, Section } from './controls';
import type { ControlsProps } from './controls';

/** Stands in for the printer and the share sheet. */
export function ReportControls({ fakes: { reportPrinter } }: ControlsProps): ReactElement {
  const [status, setStatus] = useState('');

  function openLastReport(): void {
    const job = reportPrinter.sharedJobs.at(-1);
    setStatus(job ? `Opened ${job.fileName} as HTML.` : 'The app has not shared a report yet.');
    if (job) window.open(URL.createObjectURL(new Blob([job.html], { type: 'text/html' })));
  }

  return (
    <Section title="Report">
      <button onClick={openLastReport}>Open the last shared report</button>
      <Checkbox
        label="Fail printing"
        initialValue={reportPrinter.failsPrinting}
        onChange={(failsPrinting) => Object.assign(reportPrinter, { failsPrinting })}
      />
      <p role="status">{status}</p>
    </Section>
  );
}
