import { Fragment, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { ChoiceSheet } from '../../components/common/ChoiceSheet';
import { Icon } from '../../components/common/Icon';
import { ListCard } from '../../components/common/ListCard';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { SectionHeading } from '../../components/common/SectionHeading';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { isTableReadable } from '../../domain/csv/table/readCsvFile';
import { ASSIGNABLE_ROLES } from '../../domain/csv/table/types';
import type { Column, ColumnRole, CsvTable } from '../../domain/csv/table/types';
import { useLayout } from '../../hooks/useLayout';
import { COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';

import { getColumnName, getRoleLabel } from './columnLabels';
import { useBackOverride } from './useBackOverride';

const SHOWN_SAMPLE_COUNT = 2;
const MAX_SAMPLE_LENGTH = 24;

interface ColumnRowProps {
  name: string;
  column: Column;
  onChange: (role: ColumnRole) => void;
}

function ColumnRow({ name, column, onChange }: ColumnRowProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const [isChoosing, setIsChoosing] = useState(false);
  const roleLabel = getRoleLabel(column.role, t);
  const samples = [...new Set(column.sampleCells)]
    .slice(0, SHOWN_SAMPLE_COUNT)
    .map((cell) =>
      cell.length > MAX_SAMPLE_LENGTH ? `${cell.slice(0, MAX_SAMPLE_LENGTH)}…` : cell,
    )
    .join(' · ');
  const roleMark =
    column.role === 'ignored' ? (
      <Text variant="caption" tone="secondary">
        {roleLabel}
      </Text>
    ) : (
      <Badge label={roleLabel} color={COLORS.accent} />
    );

  return (
    <>
      <Touchable
        aria-label={`${name}, ${roleLabel}, ${samples}`}
        onPress={() => setIsChoosing(true)}
      >
        <Row style={styles.row}>
          <View style={styles.texts}>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption" tone="secondary">
              {samples}
            </Text>
            {isCompact && <Row style={styles.stackedMark}>{roleMark}</Row>}
          </View>
          {!isCompact && <View style={styles.mark}>{roleMark}</View>}
          <Icon name="chevron-down" size={20} color={COLORS.secondaryText} />
        </Row>
      </Touchable>
      {isChoosing && (
        <ChoiceSheet<ColumnRole>
          title={name}
          options={ASSIGNABLE_ROLES.map((role) => ({ value: role, label: getRoleLabel(role, t) }))}
          value={column.role}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

interface ColumnsStepProps {
  tables: CsvTable[];
  /** Called on leaving, with the same array when nothing changed. */
  onDone: (tables: CsvTable[]) => void;
}

export function ColumnsStep({ tables: initialTables, onDone }: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const [tables, setTables] = useState(initialTables);
  useBackOverride(() => onDone(tables));

  function assignRole(changedColumn: Column, role: ColumnRole): void {
    const change = (column: Column): Column =>
      column === changedColumn ? { ...column, role } : column;
    setTables(tables.map((table) => ({ ...table, columns: table.columns.map(change) })));
  }

  return (
    <Screen
      header={<StackHeader title={t('csv.columns.title')} />}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={!tables.some(isTableReadable)}
          onPress={() => onDone(tables)}
        />
      }
    >
      <Text tone="secondary">{t('csv.columns.instructions')}</Text>
      {tables.map(({ columns, rows }, tableIndex) => (
        <Fragment key={tableIndex}>
          {tables.length > 1 && (
            <SectionHeading title={t('csv.columns.table', { lineNumber: rows[0]?.lineNumber })} />
          )}
          <ListCard>
            {columns.map(
              (column, columnIndex) =>
                (column.header !== '' || column.sampleCells.length > 0) && (
                  <ColumnRow
                    key={columnIndex}
                    name={getColumnName(column, columnIndex, t)}
                    column={column}
                    onChange={(role) => assignRole(column, role)}
                  />
                ),
            )}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  texts: { flex: 1 },
  mark: { maxWidth: '45%' },
  stackedMark: { marginTop: SPACING.xs },
});
