import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Text } from '../../components/common/Text';
import { convertToMmHg } from '../../domain/csv/import/pressureValues';
import type { ImportAnswers, ImportQuestions, Pressures } from '../../domain/csv/import/types';
import {
  IMPORTED_GLUCOSE_UNITS,
  SCALED_PRESSURE_UNITS,
  WEIGHT_UNITS,
} from '../../domain/csv/vocabulary/unitTerms';
import type { ImportedGlucoseUnit, WeightUnit } from '../../domain/csv/vocabulary/unitTerms';
import { useFormatter } from '../../hooks/useFormatter';
import type { Formatter } from '../../i18n/formatter';
import { STATUS_COLORS } from '../../theme/colors';

import { ChoiceRow } from './ChoiceRow';

interface QuestionCardProps {
  title: string;
  hint: string;
  isUnanswered?: boolean;
  children: ReactNode;
}

export function QuestionCard({
  title,
  hint,
  isUnanswered = false,
  children,
}: QuestionCardProps): ReactElement {
  return (
    <Card style={isUnanswered && { borderColor: STATUS_COLORS.elevated }}>
      <View>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      </View>
      {children}
    </Card>
  );
}

interface ChoiceQuestionProps<TValue> {
  title: string;
  hint: string;
  choices: { value: TValue; title: string; caption?: string }[];
  answer: TValue | undefined;
  onAnswer: (value: TValue) => void;
}

function ChoiceQuestion<TValue extends string | null>({
  title,
  hint,
  choices,
  answer,
  onAnswer,
}: ChoiceQuestionProps<TValue>): ReactElement {
  return (
    <QuestionCard title={title} hint={hint} isUnanswered={answer === undefined}>
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ value, ...texts }, index) => (
          <ChoiceRow
            key={index}
            {...texts}
            isSelected={answer === value}
            onPress={() => onAnswer(value)}
          />
        ))}
      </View>
    </QuestionCard>
  );
}

function formatExample(value: number, { formatNumber }: Formatter): string {
  return formatNumber(value, Math.min(2, String(value).split('.')[1]?.length ?? 0));
}

interface UnitQuestionProps<TUnit> {
  question: 'glucoseUnit' | 'weightUnit';
  exampleValue: number;
  units: readonly TUnit[];
  answer: TUnit | undefined;
  onAnswer: (unit: TUnit) => void;
}

function UnitQuestion<TUnit extends ImportedGlucoseUnit | WeightUnit>({
  question,
  exampleValue,
  units,
  answer,
  onAnswer,
}: UnitQuestionProps<TUnit>): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const title = t(`csv.question.${question}`, { example: formatExample(exampleValue, formatter) });
  const getLabel = (unit: ImportedGlucoseUnit | WeightUnit): string =>
    unit === 'gL' || unit === 'st' ? t(`csv.question.${unit}`) : t(`readings.unit.${unit}`);
  return (
    <QuestionCard title={title} hint={t('csv.question.hint')} isUnanswered={answer === undefined}>
      <SegmentedControl
        label={title}
        options={units.map((unit) => ({ value: unit, label: getLabel(unit) }))}
        value={answer ?? null}
        onChange={onAnswer}
      />
    </QuestionCard>
  );
}

interface QuestionsProps {
  questions: ImportQuestions;
  answers: ImportAnswers;
  onChange: (answers: ImportAnswers) => void;
}

export function Questions({ questions, answers, onChange }: QuestionsProps): ReactElement {
  const formatter = useFormatter();
  const { t, formatDate } = formatter;
  const { person, dateOrder, pressureUnit, glucoseUnit, weightUnit } = questions;
  const formatPressures = ({ systolic, diastolic }: Pressures): string =>
    `${formatExample(systolic, formatter)}/${formatExample(diastolic, formatter)}`;
  return (
    <>
      {person && (
        <ChoiceQuestion
          title={t('csv.question.person')}
          hint={t('csv.question.personHint')}
          choices={[
            ...person.options.map((name) => ({ value: name, title: name })),
            { value: null, title: t('csv.question.everyPerson') },
          ]}
          answer={answers.person?.name}
          onAnswer={(name) => onChange({ ...answers, person: { name } })}
        />
      )}
      {dateOrder && (
        <ChoiceQuestion
          title={t('csv.question.dateOrder', { example: dateOrder.example.text })}
          hint={t('csv.question.hint')}
          choices={dateOrder.options.map((order) => {
            const date = dateOrder.example[order];
            return {
              value: order,
              title: date ? formatDate(date, 'dayMonthYear') : t('csv.skipped.reason.invalidDate'),
              caption: t(`csv.question.${order}`),
            };
          })}
          answer={answers.dateOrder}
          onAnswer={(order) => onChange({ ...answers, dateOrder: order })}
        />
      )}
      {pressureUnit && (
        <ChoiceQuestion
          title={t('csv.question.pressureUnit', { example: formatPressures(pressureUnit.example) })}
          hint={t('csv.question.hint')}
          choices={SCALED_PRESSURE_UNITS.map((unit) => ({
            value: unit,
            title: `${formatPressures(convertToMmHg(pressureUnit.example, unit))} ${t('readings.unit.mmHg')}`,
            caption: `${formatPressures(pressureUnit.example)} ${t(`csv.question.${unit}`)}`,
          }))}
          answer={answers.pressureUnit}
          onAnswer={(unit) => onChange({ ...answers, pressureUnit: unit })}
        />
      )}
      {glucoseUnit && (
        <UnitQuestion
          question="glucoseUnit"
          exampleValue={glucoseUnit.exampleValue}
          units={IMPORTED_GLUCOSE_UNITS}
          answer={answers.glucoseUnit}
          onAnswer={(unit) => onChange({ ...answers, glucoseUnit: unit })}
        />
      )}
      {weightUnit && (
        <UnitQuestion
          question="weightUnit"
          exampleValue={weightUnit.exampleValue}
          units={WEIGHT_UNITS}
          answer={answers.weightUnit}
          onAnswer={(unit) => onChange({ ...answers, weightUnit: unit })}
        />
      )}
    </>
  );
}
