import fc from 'fast-check';

import { ignoreProgress } from '../../progress';
import { classifyBloodPressure } from '../../readings/bloodPressure';
import { calculateBmi, classifyBmi } from '../../readings/bmi';
import { classifyGlucose } from '../../readings/glucose';
import * as types from '../../readings/types';
import { GLUCOSE_UNITS, LANGUAGES, UNIT_SYSTEMS } from '../../settings';
import { exportDoses } from '../export/exportDoses';
import { exportReadings } from '../export/exportReadings';
import { removeDuplicates } from '../import/removeDuplicates';

import { extractCsv, importReadings, toPartitions } from './importCsv';

const OPTIONS = {
  language: 'en',
  unitSystem: 'metric',
  glucoseUnit: 'mgDl',
  decimalSeparator: '.',
};
const GLUCOSE = {
  measuredAt: '2026-03-14T21:40:05+05:00',
  valueMgDl: 126.112,
  context: 'fasting',
  note: '',
};

async function exportText(readings, options) {
  return (await exportReadings(readings, options, ignoreProgress)).join('');
}

async function exportLines(reading, options = {}) {
  const text = await exportText([reading], { ...OPTIONS, ...options });
  return text.split('\r\n');
}

describe('the readings export', () => {
  it('starts with a byte order mark and headers in the language', async () => {
    const [header] = await exportLines(GLUCOSE, { language: 'de' });
    expect(header).toMatch(/^\uFEFFDatum,Uhrzeit,Systolisch \(mmHg\),/);
  });

  it('uses semicolons with a decimal comma', async () => {
    const [, row] = await exportLines(GLUCOSE, { decimalSeparator: ',', glucoseUnit: 'mmolL' });
    expect(row).toBe('2026-03-14;21:40:05;;;;7;126,112;Fasting;;;;;;;;;;;;UTC+05:00');
  });

  it.each(['=1+1', '+1', '-1', '@a', ' =1', '\t1', '＝1'])(
    'keeps the note %j as text',
    async (note) => {
      const [, row] = await exportLines({ ...GLUCOSE, note });
      expect(row).toContain(`,"'${note}",`);
    },
  );
});

describe('export then import', () => {
  const pick = (values) => fc.constantFrom(...values);
  const pickOrNull = (values) => pick([...values, null]);
  const double = (min, max) => fc.double({ min, max, noNaN: true });
  const noteFragment = pick([
    '=',
    '+',
    '-',
    '@',
    "'",
    '"',
    ', "',
    ';',
    '\n',
    '\r',
    '\t',
    ' ',
    'null',
  ]);
  const base = {
    id: fc.uuid(),
    measuredAt: fc
      .tuple(
        fc.oneof(fc.constant(1e9), fc.integer({ min: 0, max: 1.79e9 })),
        pick(['+00:00', '+05:45', '-03:30', '+14:00']),
      )
      .map(([seconds, offset]) => new Date(seconds * 1000).toISOString().slice(0, 19) + offset),
    note: fc.string({
      unit: fc.oneof(noteFragment, fc.string({ unit: 'grapheme', maxLength: 2 })),
    }),
  };
  const list = (fields, derive = () => ({})) =>
    fc.array(
      fc.record({ ...base, ...fields }).map((reading) => ({ ...reading, ...derive(reading) })),
      { maxLength: 4 },
    );
  const readingLists = fc
    .record({
      bloodPressure: list(
        {
          systolic: fc.integer({ min: 100, max: 260 }),
          diastolic: fc.integer({ min: 30, max: 99 }),
          pulse: fc.option(fc.integer({ min: 30, max: 250 })),
          position: pickOrNull(types.POSITIONS),
          arm: pickOrNull(types.ARMS),
          mood: pickOrNull(types.MOODS),
        },
        (reading) => ({ category: classifyBloodPressure(reading) }),
      ),
      pulse: list({
        bpm: fc.integer({ min: 30, max: 250 }),
        durationSec: pick([0, 25]),
        signalQuality: pickOrNull(types.SIGNAL_QUALITIES),
        tag: pickOrNull(types.PULSE_TAGS),
      }),
      glucose: list(
        { valueMgDl: double(1.1 * 18.016, 600), context: pickOrNull(types.MEAL_CONTEXTS) },
        ({ valueMgDl, context }) => ({ range: classifyGlucose(valueMgDl, context) }),
      ),
      bmi: list(
        { heightCm: double(50, 250), weightKg: double(10, 350), inputUnits: pick(UNIT_SYSTEMS) },
        ({ heightCm, weightKg }) => {
          const bmi = calculateBmi(heightCm, weightKg);
          return { bmi, category: classifyBmi(bmi) };
        },
      ),
    })
    .filter((lists) => Object.values(lists).flat().length > 0);
  const options = fc.record({
    unitSystem: pick(UNIT_SYSTEMS),
    glucoseUnit: pick(GLUCOSE_UNITS),
    decimalSeparator: pick(['.', ',']),
  });

  const listContents = (lists) =>
    Object.values(lists)
      .flat()
      .map(({ id, createdAt, updatedAt, importId, ...fields }) =>
        JSON.stringify(fields, Object.keys(fields).sort()),
      )
      .sort();

  it.each(LANGUAGES)('reproduces any readings exported in %s', async (language) => {
    const property = fc.asyncProperty(readingLists, options, async (lists, units) => {
      const text = await exportText(Object.values(lists).flat(), { ...units, language });
      expect(listContents(await importReadings(text))).toEqual(listContents(lists));
    });
    await fc.assert(property, { seed: LANGUAGES.indexOf(language), numRuns: 25 });
  });

  it('adds nothing to the diary that it came from', async () => {
    const property = fc.asyncProperty(readingLists, options, async (lists, units) => {
      const text = await exportText(Object.values(lists).flat(), { ...OPTIONS, ...units });
      const { entries } = await extractCsv(text);
      expect(await removeDuplicates(entries, toPartitions(lists), ignoreProgress)).toEqual([]);
    });
    await fc.assert(property, { seed: 11, numRuns: 25 });
  });

  it('keeps two readings that are equal in every field', async () => {
    const text = await exportText([GLUCOSE, GLUCOSE], OPTIONS);
    expect((await importReadings(text)).glucose).toHaveLength(2);
  });
});

describe('the dose export', () => {
  const labels = {
    ...{ date: 'Date', scheduledTime: 'Due', medication: 'Medicine', dosage: 'Dosage' },
    ...{ status: 'Status', actedAt: 'Marked', asNeeded: 'As needed', taken: 'Taken' },
  };

  it('writes a row per dose and keeps a formula as text', async () => {
    const dose = {
      ...{ localDate: '2026-03-14', reminderTime: null, medicationName: '=cmd', dosage: '2,5 mg' },
      ...{ status: 'taken', actedAt: '2026-03-14T08:05:00+01:00' },
    };
    const parts = await exportDoses([dose], labels, ',', ignoreProgress);
    expect(parts.join('')).toBe(
      '\uFEFFDate;Due;Medicine;Dosage;Status;Marked\r\n' +
        `2026-03-14;As needed;"'=cmd";2,5 mg;Taken;2026-03-14 08:05\r\n`,
    );
  });
});
