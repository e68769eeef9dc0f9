import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressState } from '../../components/common/ProgressState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';

import { EncodingStep } from './EncodingStep';
import { PreviewStep } from './PreviewStep';
import { RefusalStep } from './RefusalStep';
import { ResultStep } from './ResultStep';
import { StartStep } from './StartStep';
import { useCsvImport } from './useCsvImport';
import { useHeightForm } from './useHeightForm';

export function CsvImportScreen(): ReactElement {
  const { t } = useTranslation();
  const csvImport = useCsvImport();
  // Held here so that a typed height outlives the progress screen and a failed save.
  const heightForm = useHeightForm();
  const { state, progress, isSaving } = csvImport;

  if (progress !== null) {
    return (
      <Screen header={<StackHeader title={t('csv.import.title')} exitStyle="close" />}>
        <ProgressState
          title={t(isSaving ? 'csv.import.saving' : 'csv.import.reading')}
          progress={progress}
        />
      </Screen>
    );
  }
  switch (state.step) {
    case 'start':
      return <StartStep onChooseFile={csvImport.chooseFile} />;
    case 'refused':
      return <RefusalStep refusal={state.refusal} onChooseFile={csvImport.chooseFile} />;
    case 'encoding':
      return (
        <EncodingStep file={state.file} onChoose={csvImport.readFile} onBack={csvImport.reset} />
      );
    case 'preview':
      return <PreviewStep state={state} csvImport={csvImport} heightForm={heightForm} />;
    case 'done':
      return (
        <ResultStep record={state.record} preview={state.preview} onUndone={csvImport.reset} />
      );
  }
}
