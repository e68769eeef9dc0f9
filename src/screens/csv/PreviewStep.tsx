import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { isTableReadable } from '../../domain/csv/table/readCsvFile';
import { submitForm } from '../../hooks/useSchemaForm';
import { COLORS } from '../../theme/colors';

import { describeUnusedColumns } from './columnLabels';
import { ColumnsStep } from './ColumnsStep';
import { EncodingStep } from './EncodingStep';
import { HeightQuestion } from './HeightQuestion';
import { PreviewSummary } from './PreviewSummary';
import { Questions } from './Questions';
import { SkippedRowsSection, SkippedRowsStep } from './SkippedRows';
import type { CsvImport, PreviewState } from './useCsvImport';
import type { HeightForm } from './useHeightForm';

interface PreviewStepProps {
  state: PreviewState;
  csvImport: CsvImport;
  heightForm: HeightForm;
}

export function PreviewStep({ state, csvImport, heightForm }: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const [detail, setDetail] = useState<'columns' | 'encoding' | 'skippedRows' | null>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const heightOffset = useRef(0);
  const { file, tables, answers, preview } = state;
  const closeDetail = (): void => setDetail(null);
  const encoding = file.encoding ?? 'utf-8';
  const hasColumns = tables.some(isTableReadable);

  if (detail === 'skippedRows')
    return <SkippedRowsStep rows={preview.skippedRows} onBack={closeDetail} />;
  if (detail === 'columns') {
    return (
      <ColumnsStep
        tables={tables}
        onDone={(changedTables) => {
          closeDetail();
          // The answers were about other columns.
          if (changedTables !== tables)
            csvImport.changePreview({ tables: changedTables, answers: {} });
        }}
      />
    );
  }
  if (detail === 'encoding') {
    return (
      <EncodingStep
        file={{ ...file, encoding }}
        onChoose={(changedFile) => {
          closeDetail();
          if (changedFile.encoding !== encoding) csvImport.readFile(changedFile);
        }}
        onBack={closeDetail}
      />
    );
  }

  async function saveReadings(): Promise<void> {
    const heightCm = preview.needsHeight ? await submitForm(heightForm) : null;
    if (preview.needsHeight && heightCm === null)
      scrollRef.current?.scrollTo({ y: heightOffset.current });
    else csvImport.save(heightCm);
  }

  function renderAction(): ReactElement {
    if (!hasColumns)
      return <Button label={t('csv.columns.assign')} onPress={() => setDetail('columns')} />;
    if (preview.needsAnswers)
      return (
        <Text variant="bodyStrong" isCentered>
          {t('csv.question.unanswered')}
        </Text>
      );
    const count = preview.entries.length;
    if (count === 0)
      return <Button label={t('csv.import.chooseAnotherFile')} onPress={csvImport.chooseFile} />;
    return (
      <Button
        label={t('csv.import.confirm', { count })}
        isLoading={csvImport.isSaving}
        onPress={() => void saveReadings()}
      />
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('csv.import.title')} exitStyle="close" />}
      footer={renderAction()}
      scrollRef={scrollRef}
    >
      <Row>
        <Icon name="document-text-outline" size={20} color={COLORS.secondaryText} />
        <Text tone="secondary">{file.name}</Text>
      </Row>
      {hasColumns ? (
        <>
          <Questions
            questions={preview.questions}
            answers={answers}
            onChange={(changedAnswers) => csvImport.changePreview({ answers: changedAnswers })}
          />
          {preview.needsHeight && (
            <View onLayout={(event) => (heightOffset.current = event.nativeEvent.layout.y)}>
              <HeightQuestion form={heightForm} />
            </View>
          )}
          {!preview.needsAnswers && <PreviewSummary preview={preview} />}
          <SkippedRowsSection
            rows={preview.skippedRows}
            onShowAll={() => setDetail('skippedRows')}
          />
        </>
      ) : (
        <EmptyState
          icon="grid"
          title={t('csv.columns.unknownTitle')}
          message={t('csv.columns.unknownMessage')}
        />
      )}
      <ListCard>
        {hasColumns && (
          <ListRow
            icon="grid"
            title={t('csv.columns.title')}
            caption={describeUnusedColumns(tables, t)}
            onPress={() => setDetail('columns')}
          />
        )}
        <ListRow
          icon="language"
          title={t('csv.encoding.title')}
          caption={t(`csv.encoding.name.${encoding}`)}
          onPress={() => setDetail('encoding')}
        />
      </ListCard>
    </Screen>
  );
}
