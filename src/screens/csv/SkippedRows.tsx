import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SURFACE_STYLE } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { ScreenBackground } from '../../components/common/ScreenBackground';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackHeader } from '../../components/common/StackHeader';
import type { SkippedRow } from '../../domain/csv/import/types';
import { SPACING } from '../../theme/layout';

import { useBackOverride } from './useBackOverride';

const SHOWN_ROW_COUNT = 4;
const MAX_TEXT_LENGTH = 40;

function SkippedRowItem({ row }: { row: SkippedRow }): ReactElement {
  const { t } = useTranslation();
  const line = t('csv.skipped.line', { lineNumber: row.lineNumber });
  const text = row.text.trim().slice(0, MAX_TEXT_LENGTH);
  return (
    <ListRow
      title={text ? `${line} · ${text}` : line}
      caption={t(`csv.skipped.reason.${row.reason}`)}
    />
  );
}

interface SkippedRowsSectionProps {
  rows: readonly SkippedRow[];
  onShowAll: () => void;
}

export function SkippedRowsSection({
  rows,
  onShowAll,
}: SkippedRowsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('csv.skipped.title')} caption={String(rows.length)} />
      <ListCard>
        {rows.slice(0, SHOWN_ROW_COUNT).map((row, index) => (
          <SkippedRowItem key={index} row={row} />
        ))}
        {rows.length > SHOWN_ROW_COUNT && (
          <ListRow title={t('csv.skipped.showAll')} onPress={onShowAll} />
        )}
      </ListCard>
    </>
  );
}

interface SkippedRowsStepProps {
  rows: readonly SkippedRow[];
  onBack: () => void;
}

export function SkippedRowsStep({ rows, onBack }: SkippedRowsStepProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useBackOverride(onBack);
  return (
    <ScreenBackground>
      <StackHeader title={t('csv.skipped.title')} />
      <View style={[styles.card, { marginBottom: insets.bottom + SPACING.md }]}>
        <FlashList
          data={rows}
          renderItem={({ item }) => <SkippedRowItem row={item} />}
          ItemSeparatorComponent={Divider}
          indicatorStyle="white"
          tabIndex={0}
          contentContainerStyle={styles.content}
        />
      </View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SURFACE_STYLE,
    flex: 1,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.xs,
    overflow: 'hidden',
  },
  content: { paddingHorizontal: SPACING.lg },
});
