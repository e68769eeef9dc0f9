import fc from 'fast-check';

import { buildBPReading, buildPulseReading } from '../../../../test/fakes/readings';
import { saveReading } from '../../thunks/readings';

import { createRows, loadAfterRestart, openStoreOnRows, waitUntilIdle } from './storageSetup';

const FAILURES = ['reject', 'rejectAfterCaching'];
const TERMINATIONS = ['terminateBefore', 'terminateHalfway', 'terminateAfter'];
/** A save writes its rows, writes the index, and removes the replaced rows. */
const CALL_OFFSETS = [0, 1, 2];
const COMMITTING_CALL_OFFSETS = [0, 1];

const staying = buildBPReading({ measuredAt: '2026-12-01T08:00:00+05:00' });
const original = buildBPReading({ measuredAt: '2026-12-31T08:00:00+05:00' });
const moved = { ...original, measuredAt: '2027-01-02T08:00:00+05:00' };
const BEFORE_MOVE = { '2026-12': [staying, original] };
const AFTER_MOVE = { '2026-12': [staying], '2027-01': [moved] };

function combine(faults, callOffsets) {
  return faults.flatMap((fault) => callOffsets.map((callOffset) => [fault, callOffset]));
}

function isFulfilled(promise) {
  return promise.then(
    () => true,
    () => false,
  );
}

/** Moves a reading to another month, which changes two rows, with a fault at one storage call. */
async function moveWithFault(fault, callOffset) {
  const rows = await createRows({ bloodPressure: [staying, original] });
  const { store, storage } = await openStoreOnRows(rows);
  storage.injectFault(callOffset, fault);
  const isSaved = await isFulfilled(store.dispatch(saveReading('bloodPressure', moved, original)));
  await waitUntilIdle();
  return { store, storage, isSaved };
}

beforeEach(() => jest.useFakeTimers());

it('makes exactly the storage calls that these tests inject faults into', async () => {
  const { storage } = await moveWithFault('reject', 99);

  expect(storage.calls.filter((call) => !call.includes('Get') && call !== 'getAllKeys')).toEqual([
    'multiSet',
    'multiSet',
    'multiRemove',
  ]);
});

describe.each(combine(FAILURES, COMMITTING_CALL_OFFSETS))('%s at call %d', (fault, callOffset) => {
  it('rejects the save and leaves the store unchanged', async () => {
    const { store, isSaved } = await moveWithFault(fault, callOffset);

    expect([isSaved, store.getState().diary.bloodPressure]).toEqual([false, BEFORE_MOVE]);
  });

  it('does not show the unsaved change after a restart', async () => {
    const { storage } = await moveWithFault(fault, callOffset);

    expect((await loadAfterRestart(storage)).bloodPressure).toEqual(BEFORE_MOVE);
  });

  it('does not show the unsaved change after another save and a restart', async () => {
    const { store, storage } = await moveWithFault(fault, callOffset);

    await store.dispatch(saveReading('pulse', buildPulseReading()));

    expect((await loadAfterRestart(storage)).bloodPressure).toEqual(BEFORE_MOVE);
  });

  it('stores the change once on retry', async () => {
    const { store, storage } = await moveWithFault(fault, callOffset);

    await store.dispatch(saveReading('bloodPressure', moved, original));

    expect((await loadAfterRestart(storage)).bloodPressure).toEqual(AFTER_MOVE);
  });
});

it.each(FAILURES)('keeps a committed save when its cleanup fails with %s', async (fault) => {
  const { storage, isSaved } = await moveWithFault(fault, 2);

  expect([isSaved, (await loadAfterRestart(storage)).bloodPressure]).toEqual([true, AFTER_MOVE]);
});

describe.each(combine(TERMINATIONS, CALL_OFFSETS))('%s at call %d', (fault, callOffset) => {
  it('leaves the previous or the new diary, whole', async () => {
    const { storage } = await moveWithFault(fault, callOffset);
    const isIndexWritten = callOffset === 2 || (callOffset === 1 && fault === 'terminateAfter');

    const { bloodPressure, damagedRows } = await loadAfterRestart(storage);

    expect([bloodPressure, damagedRows]).toEqual([isIndexWritten ? AFTER_MOVE : BEFORE_MOVE, []]);
  });

  it('leaves no unreferenced row after the next launch', async () => {
    const { storage } = await openStoreOnRows(
      (await moveWithFault(fault, callOffset)).storage.rows,
    );

    const indexKeys = [...storage.rows.keys()].filter((key) => key.endsWith(':index'));
    const listedKeys = JSON.parse(storage.rows.get(indexKeys[0]));
    expect([...storage.rows.keys()].sort()).toEqual([indexKeys[0], ...listedKeys].sort());
  });
});

it('loads exactly the acknowledged saves after any sequence of failures', async () => {
  const faults = fc.array(fc.option(fc.constantFrom(...FAILURES), { freq: 2 }), {
    minLength: 24,
    maxLength: 24,
  });
  const property = fc.asyncProperty(faults, async (faultByCall) => {
    const { store, storage } = await openStoreOnRows(await createRows({}));
    faultByCall.forEach((fault, callOffset) => fault && storage.injectFault(callOffset, fault));
    const savedReadings = [];
    for (let month = 1; month <= 8; month += 1) {
      const reading = buildPulseReading({ measuredAt: `2026-0${month}-01T08:00:00+05:00` });
      if (await isFulfilled(store.dispatch(saveReading('pulse', reading))))
        savedReadings.push(reading);

      expect(Object.values((await loadAfterRestart(storage)).pulse).flat()).toEqual(savedReadings);
    }
  });

  await fc.assert(property, { seed: 2027, numRuns: 40 });
});
