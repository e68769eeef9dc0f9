import { buildBackupText, openPhone } from '../../../test/backupFixtures';
import { buildBPReading } from '../../../test/fakes/readings';
import FIXTURE from '../../../test/fixtures/backup-v1.json';
import { confirmBackup, createBackup } from '../thunks/backup';

const NOVEMBER_ROW = { collection: 'bloodPressure', partitionKey: '2026-11' };

const buildNovemberReading = (fields = {}) =>
  buildBPReading({ measuredAt: '2026-11-30T08:00:00+05:00', ...fields });

describe('createBackup', () => {
  it('shares one JSON file that is named after the local date', async () => {
    const phone = await openPhone({}, '2027-01-12T01:00:00+05:00');

    await phone.dispatch(createBackup());

    expect(phone.files.sharedFiles).toMatchObject([
      { name: 'pulse-diary-backup-2027-01-12.json', mimeType: 'application/json' },
    ]);
  });

  it('holds the whole diary except the anonymousId', async () => {
    const phone = await openPhone({
      bloodPressure: [buildBPReading()],
      damagedRows: [NOVEMBER_ROW],
    });
    const { anonymousId, ...settings } = phone.getDiary().settings;

    const file = JSON.parse(await phone.exportBackup());

    expect(file.diary).toEqual({ ...phone.getDiary(), settings });
  });

  it('stores the date only once the backup is confirmed', async () => {
    const phone = await openPhone();
    const createdAt = await phone.dispatch(createBackup());
    expect(phone.getDiary().backupStatus.lastBackupAt).toBeNull();

    await phone.dispatch(confirmBackup(createdAt));

    expect(phone.getDiary().backupStatus.lastBackupAt).toBe(createdAt);
  });
});

describe('readings', () => {
  it('restores the committed version 1 file', async () => {
    const phone = await openPhone(null);

    await phone.restoreFile(JSON.stringify(FIXTURE));

    const { doses, settings, doseSynchronization, backupStatus, ...collections } = FIXTURE.diary;
    const diary = await phone.readStoredDiary();
    expect(diary).toMatchObject(collections);
    expect(diary.doses['2026-12']).toEqual([doses['2026-12'][0]]);
  });

  it.each([
    ['2027-01-02T00:00:00.000Z', 'stored'],
    ['2027-01-03T00:00:00.000Z', 'stored'],
    ['2027-01-04T00:00:00.000Z', 'backup'],
  ])('with updatedAt=%s in the backup keeps the %s version', async (updatedAt, expectedNote) => {
    const reading = buildNovemberReading({ note: 'stored', updatedAt: '2027-01-03T00:00:00.000Z' });
    const phone = await openPhone({ bloodPressure: [reading] });

    await phone.restoreFile(
      await buildBackupText({ bloodPressure: [{ ...reading, note: 'backup', updatedAt }] }),
    );

    expect(phone.getDiary().bloodPressure['2026-11'].map(({ note }) => note)).toEqual([
      expectedNote,
    ]);
  });

  it.each(['backup', 'diary'])(
    'keeps one copy of a reading that the %s moved to another month',
    async (side) => {
      const original = buildNovemberReading();
      const moved = {
        ...original,
        measuredAt: '2026-12-01T08:00:00+05:00',
        updatedAt: '2027-01-01T00:00:00.000Z',
      };
      const [inDiary, inBackup] = side === 'backup' ? [original, moved] : [moved, original];
      const phone = await openPhone({ bloodPressure: [inDiary] });

      await phone.restoreFile(await buildBackupText({ bloodPressure: [inBackup] }));

      expect((await phone.readStoredDiary()).bloodPressure).toEqual({ '2026-12': [moved] });
    },
  );

  it('keeps the reference of a month that does not change', async () => {
    const reading = buildNovemberReading();
    const phone = await openPhone({ bloodPressure: [reading] });
    const november = phone.getDiary().bloodPressure['2026-11'];

    await phone.restoreFile(await buildBackupText({ bloodPressure: [reading, buildBPReading()] }));

    expect(phone.getDiary().bloodPressure['2026-11']).toBe(november);
    expect(phone.getDiary().bloodPressure['2027-01']).toHaveLength(1);
  });
});

describe('settings', () => {
  const settings = { language: 'de', unitSystem: 'imperial', glucoseUnit: 'mmolL' };

  it('applies language and units at first launch, with the disclaimer still to accept', async () => {
    const phone = await openPhone(null);

    await phone.restoreFile(await buildBackupText({ settings }));

    expect(phone.getDiary().settings).toMatchObject({ ...settings, disclaimerAccepted: false });
  });

  it('keeps the language and units of a diary in use', async () => {
    const phone = await openPhone();
    const storedSettings = phone.getDiary().settings;

    await phone.restoreFile(await buildBackupText({ settings }));

    expect(phone.getDiary().settings).toEqual(storedSettings);
  });

  it.each([
    [false, true],
    [true, false],
  ])('leaves analytics off with stored=%s and backup=%s', async (stored, backup) => {
    const phone = await openPhone({
      settings: { analyticsEnabled: stored, disclaimerAccepted: false },
    });

    await phone.restoreFile(await buildBackupText({ settings: { analyticsEnabled: backup } }));

    expect(phone.getDiary().settings.analyticsEnabled).toBe(false);
  });

  it('keeps the fields that belong to this phone', async () => {
    const phone = await openPhone(null);
    const { anonymousId } = phone.getDiary().settings;
    const file = structuredClone(FIXTURE);
    file.diary.settings.anonymousId = 'other';

    await phone.restoreFile(JSON.stringify(file));

    expect(phone.getDiary()).toMatchObject({
      settings: { anonymousId },
      doseSynchronization: { isExactAlarmNoticeDismissed: false },
    });
  });

  it.each([
    [0, '2027-01-10T04:00:00.000Z'],
    [1, null],
  ])('in a diary with %i readings sets lastBackupAt to %s', async (length, expected) => {
    const phone = await openPhone({
      bloodPressure: Array.from({ length }, () => buildBPReading()),
    });

    await phone.restoreFile(await buildBackupText());

    expect(phone.getDiary().backupStatus.lastBackupAt).toBe(expected);
  });
});

describe('unreadable months', () => {
  it('clears the notice of a month that the backup holds, and no other', async () => {
    const octoberRow = { ...NOVEMBER_ROW, partitionKey: '2026-10' };
    const phone = await openPhone({ damagedRows: [octoberRow, NOVEMBER_ROW] });

    await phone.restoreFile(await buildBackupText({ bloodPressure: [buildNovemberReading()] }));

    expect(phone.getDiary().damagedRows).toEqual([octoberRow]);
  });

  it('keeps the notice when the backup was made after the damage', async () => {
    const phone = await openPhone({
      bloodPressure: [buildNovemberReading()],
      damagedRows: [NOVEMBER_ROW],
    });

    await phone.restoreFile(await phone.exportBackup());

    expect(phone.getDiary().damagedRows).toEqual([NOVEMBER_ROW]);
  });

  it.each([
    [0, [NOVEMBER_ROW]],
    [1, []],
  ])(
    'with %i stored readings in a month that the backup lacks lists %j',
    async (length, expected) => {
      const phone = await openPhone({
        bloodPressure: Array.from({ length }, () => buildNovemberReading()),
      });

      await phone.restoreFile(await buildBackupText({ damagedRows: [NOVEMBER_ROW] }));

      expect(phone.getDiary().damagedRows).toEqual(expected);
    },
  );
});

describe('limits and failures', () => {
  it('refuses a file above 100 MB by its size alone', async () => {
    const phone = await openPhone();

    const result = phone.restoreFile(await buildBackupText(), 100 * 1024 * 1024 + 1);

    await expect(result).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  it('restores nothing when one merged month exceeds the row limit', async () => {
    const buildReadings = () =>
      Array.from({ length: 1200 }, () => buildBPReading({ note: 'x'.repeat(500) }));
    const phone = await openPhone({ bloodPressure: buildReadings() });
    const storedRows = new Map(phone.storage.rows);
    const text = await buildBackupText({
      bloodPressure: [buildNovemberReading(), ...buildReadings()],
    });

    await expect(phone.restoreFile(text)).rejects.toMatchObject({ partitionKey: '2027-01' });

    expect(phone.storage.rows).toEqual(storedRows);
  });

  it.each([0, 1])('restores nothing when storage call %i fails', async (callOffset) => {
    const phone = await openPhone();
    const diary = phone.getDiary();
    phone.storage.injectFault(callOffset, 'reject');

    await expect(phone.restoreFile(JSON.stringify(FIXTURE))).rejects.toThrow('multiSet failed');

    expect(phone.getDiary()).toBe(diary);
    expect(await phone.readStoredDiary()).toEqual(diary);
  });
});
