import { createMedicationInput } from '../../../test/doseFixtures';

import { buildPressure, buildReport, readPages } from './buildReport';

function buildDoses(medicationName, statuses, fields = {}) {
  return statuses.map((status, index) => ({
    id: `${medicationName}-${index}`,
    medicationId: medicationName.toLowerCase(),
    medicationName,
    dosage: '5 mg',
    localDate: `2027-01-0${index + 1}`,
    reminderTime: '08:00',
    scheduledAt: `2027-01-0${index + 1}T08:00:00+05:00`,
    status,
    actedAt: null,
    ...fields,
  }));
}

function buildChange(date, type = 'started') {
  const changedAt = `${date}T09:00:00+05:00`;
  return {
    medicationName: 'Amlodipine',
    type,
    dosage: '5 mg',
    previousDosage: '2.5 mg',
    changedAt,
  };
}

const CONTENTS = {
  bloodPressure: [buildPressure('05T08:00', '128/82')],
  medications: [createMedicationInput()],
  medicationChanges: [
    buildChange('2027-01-09', 'dosageChanged'),
    buildChange('2027-01-02'),
    buildChange('2026-12-01', 'stopped'),
  ],
  doses: [
    ...buildDoses('Amlodipine', ['taken', 'taken', 'missed', 'pending']),
    ...buildDoses('Ramipril', ['taken', 'skipped']),
  ],
};
const [firstPage] = readPages(CONTENTS);

it('lists a current medicine with its schedule and adherence', () => {
  expect(firstPage).toContain('Amlodipine | 5 mg | Daily at 08:00 | 67% · 2 of 3 doses');
});

it('lists a deleted medicine that had doses in the range as stopped', () => {
  expect(firstPage).toContain('Ramipril | 5 mg | Stopped | 50% · 1 of 2 doses');
});

it('totals adherence over all medicines', () => {
  expect(firstPage).toContain('Doses taken: 60% · 3\u00A0taken · 1\u00A0skipped · 1\u00A0missed');
});

it('counts as-needed doses without a percentage', () => {
  const [page] = readPages({
    medications: [createMedicationInput({ frequency: 'asNeeded' })],
    doses: buildDoses('Amlodipine', ['taken', 'taken'], { scheduledAt: null }),
  });
  expect(page).toContain('Amlodipine | 5 mg | As needed | As needed: 2');
});

it('numbers the changes of the range by date', () => {
  expect(firstPage).toContain(
    'Medication change | 1 | 2 Jan 2027 | Started Amlodipine 5 mg | 2 | 9 Jan 2027 | Amlodipine changed from 2.5 mg to 5 mg | Recorded',
  );
});

it('marks each change on the chart with its number', () => {
  expect(firstPage).toContain('130 | 80 | 1 | 2 | Systolic');
});

it('gives changes of the same day one marker', () => {
  const medicationChanges = Array(3).fill(buildChange('2027-01-05'));
  expect(readPages({ ...CONTENTS, medicationChanges })[0]).toContain('80 | 1–3 | Systolic');
});

it('names no medicine when includesMedications is false', () => {
  const { html } = buildReport(CONTENTS, { includesMedications: false });
  expect(html).not.toMatch(/Amlodipine|Ramipril|Medication/);
});
