import { calculateAdherence } from '../adherence';

function createDoses(status, doseCount, scheduledAt = '2027-01-12T08:00:00+05:00') {
  return Array.from({ length: doseCount }, () => ({ status, scheduledAt }));
}

it('divides taken doses by taken, skipped and missed doses', () => {
  const doses = [
    ...createDoses('taken', 6),
    ...createDoses('skipped', 1),
    ...createDoses('missed', 1),
  ];
  expect(calculateAdherence(doses)).toEqual({
    takenCount: 6,
    skippedCount: 1,
    missedCount: 1,
    dueCount: 8,
    percent: 75,
  });
});

it('has no percent when only pending and as-needed doses exist', () => {
  const doses = [...createDoses('pending', 2), ...createDoses('taken', 3, null)];
  expect(calculateAdherence(doses).percent).toBeNull();
});

it.each([
  [199, 1, 99],
  [200, 0, 100],
  [1, 299, 1],
  [0, 4, 0],
  [2, 1, 67],
])('reports %i taken and %i missed as %i percent', (takenCount, missedCount, percent) => {
  const doses = [...createDoses('taken', takenCount), ...createDoses('missed', missedCount)];
  expect(calculateAdherence(doses).percent).toBe(percent);
});
