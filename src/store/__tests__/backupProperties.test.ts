import fc from 'fast-check';

import { createSampleContents } from '../../../dev/samples/sampleDiary';
import { openPhone } from '../../../test/backupFixtures';
import { createMedicationInput, listDoses } from '../../../test/doseFixtures';
import { createFakeClock } from '../../../test/fakes/clock';
import {
  buildBMIEntry,
  buildBPReading,
  buildGlucoseReading,
  buildPulseReading,
} from '../../../test/fakes/readings';
import FIXTURE from '../../../test/fixtures/backup-v1.json';
import { BackupRefusalError } from '../../domain/backup/types';
import { MS_PER_HOUR, WEEKDAYS } from '../../domain/dates/localDate';
import { toInstant } from '../../domain/dates/timestamp';
import { FREQUENCIES } from '../../domain/doses/types';
import { ARMS, MEAL_CONTEXTS, MOODS, POSITIONS, PULSE_TAGS } from '../../domain/readings/types';
import { GLUCOSE_UNITS, HOME_GUIDELINES, LANGUAGES, UNIT_SYSTEMS } from '../../domain/settings';
import { answerListedDose, logAsNeededDose } from '../thunks/doses';
import { deleteMedication, saveMedication } from '../thunks/medications';
import { synchronizeDoses } from '../thunks/synchronizeDoses';

const pickOption = (values) => fc.option(fc.constantFrom(...values));
const pickDouble = (min, max) => fc.double({ min, max, noNaN: true });

const TIMESTAMP = fc
  .tuple(
    fc.date({ min: new Date('2026-09-01'), max: new Date('2027-01-11'), noInvalidDate: true }),
    fc.constantFrom('+05:00', '-08:00', '+00:00', '+05:45'),
  )
  .map(([date, offset]) => date.toISOString().slice(0, 19) + offset);
/** Includes quotes, control characters and unpaired surrogates. */
const TEXT = fc.string({
  unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)),
  maxLength: 30,
});

function pickReadings(buildReading, fields) {
  return fc.array(fc.record({ measuredAt: TIMESTAMP, note: TEXT, ...fields }).map(buildReading));
}

const CONTENTS = fc.record({
  bloodPressure: pickReadings(buildBPReading, {
    systolic: fc.integer({ min: 161, max: 260 }),
    diastolic: fc.integer({ min: 30, max: 160 }),
    pulse: fc.option(fc.integer({ min: 30, max: 250 })),
    position: pickOption(POSITIONS),
    arm: pickOption(ARMS),
    mood: pickOption(MOODS),
  }),
  pulse: pickReadings(buildPulseReading, {
    bpm: fc.integer({ min: 30, max: 250 }),
    tag: pickOption(PULSE_TAGS),
  }),
  glucose: pickReadings(buildGlucoseReading, {
    valueMgDl: pickDouble(19.8, 600),
    context: pickOption(MEAL_CONTEXTS),
    importId: fc.uuid(),
  }),
  bmi: pickReadings(buildBMIEntry, {
    heightCm: pickDouble(50, 250),
    weightKg: pickDouble(10, 350),
  }),
  settings: fc.record({
    language: fc.constantFrom(...LANGUAGES),
    unitSystem: fc.constantFrom(...UNIT_SYSTEMS),
    glucoseUnit: fc.constantFrom(...GLUCOSE_UNITS),
    homeGuideline: fc.constantFrom(...HOME_GUIDELINES),
    analyticsEnabled: fc.boolean(),
    showsMedicineNames: fc.option(fc.boolean()),
  }),
});

/** Medications and doses come from the app's own thunks, so every state is one that can occur. */
const STEPS = fc.array(
  fc.record({
    elapsedHours: fc.nat(60),
    action: fc.constantFrom('save', 'save', 'delete', 'taken', 'skipped', 'asNeeded'),
    doseIndex: fc.nat(),
    input: fc.record({
      id: fc.constantFrom('first', 'second', 'third'),
      notes: TEXT,
      frequency: fc.constantFrom(...FREQUENCIES),
      weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
      reminderTimes: fc.subarray(['00:00', '08:00', '14:30', '23:59'], { minLength: 1 }),
      active: fc.constantFrom(true, true, false),
    }),
  }),
  { maxLength: 12 },
);

async function runStep(phone, { elapsedHours, action, doseIndex, input }) {
  phone.clock.advanceBy(elapsedHours * MS_PER_HOUR);
  const medication = createMedicationInput(input);
  const doses = listDoses(phone.getDiary());
  if (action === 'delete') await phone.dispatch(deleteMedication(input.id));
  else if (action === 'asNeeded') await phone.dispatch(logAsNeededDose(medication));
  else if (action === 'save' || doses.length === 0)
    await phone.dispatch(saveMedication(medication));
  else await phone.dispatch(answerListedDose(doses[doseIndex % doses.length], action));
}

/** Omits what belongs to one phone, and the updatedAt of pending doses, which are generated again. */
function getPortableContents({ doseSynchronization, backupStatus, ...diary }) {
  const { anonymousId, disclaimerAccepted, updatedAt, ...settings } = diary.settings;
  const doses = Object.fromEntries(
    listDoses(diary).map((dose) => [
      dose.id,
      dose.status === 'pending' ? { ...dose, updatedAt: null } : dose,
    ]),
  );
  return { ...diary, settings, doses };
}

async function expectReproduction(oldPhone) {
  await oldPhone.dispatch(synchronizeDoses());
  const newPhone = await openPhone(null, toInstant(oldPhone.clock.getNow().epochMs));

  await newPhone.restoreFile(await oldPhone.exportBackup());

  expect(getPortableContents(await newPhone.readStoredDiary())).toEqual(
    getPortableContents(oldPhone.getDiary()),
  );
}

async function openUsedPhone(contents, steps) {
  const phone = await openPhone(contents);
  for (const step of steps) await runStep(phone, step);
  return phone;
}

it('reproduces any diary on a new phone', async () => {
  const property = fc.asyncProperty(CONTENTS, STEPS, async (contents, steps) =>
    expectReproduction(await openUsedPhone(contents, steps)),
  );

  await fc.assert(property, { seed: 1, numRuns: 60 });
});

it('reproduces the sample diary, which has a guided week', async () => {
  await expectReproduction(
    await openPhone(createSampleContents('sample', createFakeClock().getNow())),
  );
});

it('changes no entry when a diary restores its own backup', async () => {
  const property = fc.asyncProperty(CONTENTS, STEPS, async (contents, steps) => {
    const phone = await openUsedPhone(contents, steps);
    await phone.dispatch(synchronizeDoses());
    const { doseSynchronization, backupStatus, ...expected } = phone.getDiary();

    await phone.restoreFile(await phone.exportBackup());

    expect(phone.getDiary()).toMatchObject(expected);
  });

  await fc.assert(property, { seed: 2, numRuns: 30 });
});

it('refuses arbitrary bytes and changes nothing', async () => {
  const phone = await openPhone({ bloodPressure: [buildBPReading()] });
  const [diary, rows] = [phone.getDiary(), new Map(phone.storage.rows)];
  const content = fc.oneof(
    fc.uint8Array({ maxLength: 300 }),
    fc.json(),
    fc.jsonValue().map((value) => JSON.stringify({ ...FIXTURE, diary: value })),
  );
  const property = fc.asyncProperty(content, (file) =>
    expect(phone.restoreFile(file)).rejects.toBeInstanceOf(BackupRefusalError),
  );

  await fc.assert(property, { seed: 3, numRuns: 300 });

  expect(phone.getDiary()).toBe(diary);
  expect(phone.storage.rows).toEqual(rows);
});

it('either refuses a backup with one altered byte, or restores a diary that can be backed up', async () => {
  const original = new TextEncoder().encode(JSON.stringify(FIXTURE));
  const property = fc.asyncProperty(
    fc.nat(original.length - 1),
    fc.nat(127),
    async (index, byte) => {
      const phone = await openPhone(null);
      const bytes = original.map((value, valueIndex) => (valueIndex === index ? byte : value));
      const error = await phone.restoreFile(bytes).catch((reason) => reason);

      if (error) expect(error).toBeInstanceOf(BackupRefusalError);
      else await expectReproduction(phone);
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 150 });
});
