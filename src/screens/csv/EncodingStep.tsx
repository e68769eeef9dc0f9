import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/ListCard';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { decodeExcerpt, TEXT_ENCODINGS } from '../../domain/csv/table/decodeText';

import { ChoiceRow } from './ChoiceRow';
import { useBackOverride } from './useBackOverride';
import type { CsvFile } from './useCsvImport';

interface EncodingStepProps {
  file: CsvFile;
  onChoose: (file: CsvFile) => void;
  onBack: () => void;
}

export function EncodingStep({ file, onChoose, onBack }: EncodingStepProps): ReactElement {
  const { t } = useTranslation();
  const [encoding, setEncoding] = useState(file.encoding);
  const excerpts = useMemo(
    () => TEXT_ENCODINGS.map((option) => decodeExcerpt(file.bytes, option)),
    [file.bytes],
  );
  useBackOverride(onBack);
  return (
    <Screen
      header={<StackHeader title={t('csv.encoding.title')} />}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={encoding === null}
          onPress={() => onChoose({ ...file, encoding })}
        />
      }
    >
      <Notice
        tone="info"
        icon="help-circle"
        title={t('csv.encoding.question')}
        message={t('csv.encoding.message')}
        isAnnounced
      />
      <ListCard>
        {TEXT_ENCODINGS.map((option, index) => (
          <ChoiceRow
            key={option}
            title={excerpts[index] ?? ''}
            caption={t(`csv.encoding.name.${option}`)}
            isSelected={option === encoding}
            onPress={() => setEncoding(option)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
