import { screen } from '@testing-library/react-native';

import { buildBPReading, buildGlucoseReading } from '../fakes/readings';
import { advanceTime, enterText, pickDateTime, press, renderApp } from '../renderApp';

const SLOW_PRINT_DURATION_MS = 5000;
const CONTENTS = {
  bloodPressure: [
    buildBPReading({ systolic: 141, diastolic: 91, measuredAt: '2026-11-20T08:00:00+05:00' }),
    buildBPReading({ systolic: 127, diastolic: 79, note: 'After a walk' }),
  ],
  glucose: [buildGlucoseReading()],
};

async function openReport() {
  const { reportPrinter } = await renderApp(CONTENTS);
  await press('Summary', 'tab');
  await press('Report');
  return reportPrinter;
}

it('shares the last 30 days without notes by default', async () => {
  const printer = await openReport();
  expect(screen.getByText('Sharing sends your health data out of this app.')).toBeVisible();
  await press('Share PDF');

  const [{ fileName, html }] = printer.sharedJobs;
  expect(fileName).toBe('pulse-diary-report-2026-12-14-to-2027-01-12.pdf');
  expect(html).toContain('127/79');
  expect(html).not.toMatch(/141\/91|After a walk/);
});

it('applies the chosen dates, metrics, notes and name', async () => {
  const printer = await openReport();
  await pickDateTime(/^From/, '2026-11-01');
  await press(/^Glucose/, 'switch');
  await press(/^Notes/, 'switch');
  await enterText('Name on the report (optional)', ' Test Name ');
  await press('Share PDF');

  const [{ html }] = printer.sharedJobs;
  expect(html).toContain('>Test Name · 1 Nov 2026 – 12 Jan 2027<');
  expect(html).toMatch(/141\/91.*After a walk/s);
  expect(html).not.toContain('Glucose');
});

it('explains an empty range and disables sharing', async () => {
  await openReport();
  await pickDateTime(/^To/, '2027-01-05');

  expect(screen.getByText('Nothing to report')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
});

it('shows progress until the PDF exists', async () => {
  const printer = await openReport();
  printer.printDurationMs = SLOW_PRINT_DURATION_MS;
  await press('Share PDF');
  expect(screen.getByRole('progressbar', { name: 'Creating your report…' })).toBeVisible();

  await advanceTime(SLOW_PRINT_DURATION_MS);
  expect(screen.queryByRole('progressbar', { name: 'Creating your report…' })).toBeNull();
});

it('opens no share sheet after the user goes back during creation', async () => {
  const printer = await openReport();
  printer.printDurationMs = SLOW_PRINT_DURATION_MS;
  await press('Share PDF');
  await press('Back');
  await advanceTime(SLOW_PRINT_DURATION_MS);

  expect(printer.sharedJobs).toEqual([]);
});

it.each(['failsPrinting', 'failsSharing'])(
  'retries with the same choices after %s',
  async (flag) => {
    const printer = await openReport();
    printer[flag] = true;
    await press('All', 'radio');
    await press('Share PDF');
    expect(screen.getByText('The report could not be created or shared.')).toBeVisible();

    printer[flag] = false;
    await press('Try again');
    expect(printer.sharedJobs.map((job) => job.fileName)).toEqual([
      'pulse-diary-report-2026-11-20-to-2027-01-12.pdf',
    ]);
  },
);
