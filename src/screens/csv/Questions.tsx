import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Text } from '../../components/common/Text';
import type { ImportAnswers, ImportQuestions } from '../../domain/csv/import/types';
import { IMPORTED_GLUCOSE_UNITS, WEIGHT_UNITS } from '../../domain/csv/vocabulary/unitTerms';
import type { ImportedGlucoseUnit, WeightUnit } from '../../domain/csv/vocabulary/unitTerms';
import { useFormatter } from '../../hooks/useFormatter';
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
  const { t, formatNumber } = useFormatter();
  const fractionDigits = Math.min(2, String(exampleValue).split('.')[1]?.length ?? 0);
  const title = t(`csv.question.${question}`, {
    example: formatNumber(exampleValue, fractionDigits),
  });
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
  const { t, formatDate } = useFormatter();
  const { dateOrder, glucoseUnit, weightUnit } = questions;
  const dateTitle = t('csv.question.dateOrder', { example: dateOrder?.example.text });
  return (
    <>
      {dateOrder && (
        <QuestionCard
          title={dateTitle}
          hint={t('csv.question.hint')}
          isUnanswered={answers.dateOrder === undefined}
        >
          <View role="radiogroup" aria-label={dateTitle}>
            {dateOrder.options.map((order) => {
              const date = dateOrder.example[order];
              return (
                <ChoiceRow
                  key={order}
                  title={
                    date ? formatDate(date, 'dayMonthYear') : t('csv.skipped.reason.invalidDate')
                  }
                  caption={t(`csv.question.${order}`)}
                  isSelected={answers.dateOrder === order}
                  onPress={() => onChange({ ...answers, dateOrder: order })}
                />
              );
            })}
          </View>
        </QuestionCard>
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
