import { getEpochMs, getToday } from '../../dates/timestamp';
import type { ZonedTime } from '../../dates/timeZone';
import { forEachInChunks, scaleProgress } from '../../progress';
import type { ProgressListener } from '../../progress';
import { MAX_NOTE_LENGTH } from '../../readings/types';
import type { DateCandidates, DateOrder } from '../cells/calendarDate';
import type { CsvTable } from '../table/types';

import { convertValues, inferGlucoseUnit } from './convertValues';
import { readDrafts } from './readDrafts';
import type { Drafts } from './readDrafts';
import { createTimeResolver } from './resolveTime';
import { settleDateOrder } from './settleDateOrder';
import { isProblem } from './types';
import type {
  EntryDraft,
  ImportAnswers,
  ImportEntry,
  ImportQuestions,
  Problem,
  SkippedRow,
} from './types';

export interface Extraction {
  questions: ImportQuestions;
  /** While true, entries and skippedRows are empty. */
  needsAnswers: boolean;
  /** In file order. */
  entries: ImportEntry[];
  skippedRows: SkippedRow[];
}

const READING_PROGRESS = 0.6;
const SURVEY_PROGRESS = 0.65;
const QUESTION_KEYS = ['dateOrder', 'glucoseUnit', 'weightUnit', 'pressureUnit', 'person'] as const;
/** Keeps the question short enough to render when a column of other text is taken for people. */
const MAX_PERSON_COUNT = 30;

function isOtherPerson(person: string, answers: ImportAnswers): boolean {
  const chosenName = answers.person?.name ?? null;
  return chosenName !== null && person !== '' && person !== chosenName;
}

/** Settles the date order and the units from all rows, and lists what remains to be asked. */
async function surveyDrafts(
  drafts: readonly EntryDraft[],
  answers: ImportAnswers,
  now: ZonedTime,
  onProgress: ProgressListener,
): Promise<{ settled: ImportAnswers; questions: ImportQuestions }> {
  const dates = new Set<DateCandidates>();
  const unitlessValues = { glucose: [] as number[], bmi: [] as number[] };
  const people = new Set<string>();
  const questions: ImportQuestions = {};
  await forEachInChunks(drafts, onProgress, ({ date, person, values }) => {
    if (person !== '' && people.size < MAX_PERSON_COUNT) people.add(person);
    if (date.dayFirst !== date.monthFirst || date.dayFirst !== date.yearFirst) dates.add(date);
    if (isOtherPerson(person, answers)) return;
    if ('isScaled' in values) questions.pressureUnit ??= { example: values };
    if (values.metric !== 'glucose' && values.metric !== 'bmi') return;
    const [quantity] = values.quantities;
    if (quantity?.unit === null) unitlessValues[values.metric].push(quantity.value);
  });

  if (people.size > 1) questions.person = { options: [...people] };

  const settled: ImportAnswers = {};
  const dateOrder = settleDateOrder([...dates], getToday(now));
  if (typeof dateOrder === 'string') settled.dateOrder = dateOrder;
  else questions.dateOrder = dateOrder;

  const [glucoseValue] = unitlessValues.glucose;
  const glucoseUnit = inferGlucoseUnit(unitlessValues.glucose);
  if (glucoseUnit) settled.glucoseUnit = glucoseUnit;
  else if (glucoseValue !== undefined) questions.glucoseUnit = { exampleValue: glucoseValue };

  // Any weight in kilograms is also somebody's weight in pounds, so it is always asked.
  const [weightValue] = unitlessValues.bmi;
  if (weightValue !== undefined) questions.weightUnit = { exampleValue: weightValue };
  return { settled, questions };
}

function truncateNote(note: string): string {
  // The cut must not leave the first half of a surrogate pair.
  return note.slice(0, MAX_NOTE_LENGTH).replace(/[\uD800-\uDBFF]$/, '');
}

function createEntryResolver(
  choices: ImportAnswers,
  now: ZonedTime,
): (draft: EntryDraft) => ImportEntry | Problem {
  const resolveTime = createTimeResolver(now.timeZone);
  const dateOrder: DateOrder = choices.dateOrder ?? 'dayFirst';
  return (draft) => {
    if (isOtherPerson(draft.person, choices)) return { reason: 'otherPerson', text: draft.person };
    const date = draft.date[dateOrder];
    if (date === null) return { reason: 'invalidDate', text: draft.date.text };
    const { measuredAt, timeKind } = resolveTime(date, draft);
    if (getEpochMs(measuredAt) > now.epochMs) {
      return { reason: 'futureDate', text: measuredAt.slice(0, 16).replace('T', ' ') };
    }
    const values = convertValues(draft.values, choices);
    if (isProblem(values)) return values;
    const isNoteTruncated = draft.note.length > MAX_NOTE_LENGTH;
    return {
      lineNumber: draft.lineNumber,
      measuredAt,
      timeKind,
      isOwnExport: draft.isOwnExport,
      note: isNoteTruncated ? truncateNote(draft.note) : draft.note,
      isNoteTruncated,
      values,
    };
  };
}

function compareLineNumbers(first: { lineNumber: number }, second: { lineNumber: number }): number {
  return first.lineNumber - second.lineNumber;
}

/** Reads the tables with their current column roles. It uses an answer only where it has to ask. */
export async function extractEntries(
  tables: readonly CsvTable[],
  answers: ImportAnswers,
  now: ZonedTime,
  onProgress: ProgressListener,
): Promise<Extraction> {
  const result: Drafts = { drafts: [], skippedRows: [] };
  const tableProgress = READING_PROGRESS / tables.length;
  for (const [index, table] of tables.entries()) {
    const start = index * tableProgress;
    await readDrafts(table, result, scaleProgress(onProgress, start, start + tableProgress));
  }
  const { drafts, skippedRows } = result;
  const { settled, questions } = await surveyDrafts(
    drafts,
    answers,
    now,
    scaleProgress(onProgress, READING_PROGRESS, SURVEY_PROGRESS),
  );
  if (QUESTION_KEYS.some((key) => questions[key] && !answers[key])) {
    return { questions, needsAnswers: true, entries: [], skippedRows: [] };
  }

  const resolveEntry = createEntryResolver({ ...answers, ...settled }, now);
  const entries: ImportEntry[] = [];
  await forEachInChunks(drafts, scaleProgress(onProgress, SURVEY_PROGRESS, 1), (draft) => {
    const entry = resolveEntry(draft);
    if (isProblem(entry)) skippedRows.push({ lineNumber: draft.lineNumber, ...entry });
    else entries.push(entry);
  });
  if (tables.length > 1) entries.sort(compareLineNumbers);
  return {
    questions,
    needsAnswers: false,
    entries,
    skippedRows: skippedRows.sort(compareLineNumbers),
  };
}
