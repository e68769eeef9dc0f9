import type { ZonedTime } from '../../src/domain/dates/timeZone';
import type { DiaryContents } from '../../test/fakes/diary';

export function addSampleGuidedWeek(contents: DiaryContents, now: ZonedTime): DiaryContents {
  void now;
  return contents;
}
