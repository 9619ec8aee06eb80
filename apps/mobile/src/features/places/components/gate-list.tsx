import { ScreenList, Section, type ScreenListProps } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GateListRow } from '../gate-list-rows.ts';
import { useShiftedRows } from '../hooks/use-shifted-rows.ts';
import { GateCard } from './gate-card.tsx';
import { EndedAccessCard, UnfinishedGateCard } from './inactive-gate-cards.tsx';

export interface GateListProps extends Pick<
  ScreenListProps<GateListRow>,
  'onRefresh'
> {
  rows: readonly GateListRow[];
  /** Fills the space below the rows. */
  placeholder: ReactElement | undefined;
}

function renderRow(row: GateListRow): ReactElement {
  switch (row.type) {
    case 'heading':
      return <Section title={row.name} />;
    case 'gate':
      return <GateCard gate={row.gate} />;
    case 'ended':
      return <EndedAccessCard {...row} />;
    default:
      return <UnfinishedGateCard {...row} />;
  }
}

/** A row that has just moved ignores touches, which were aimed at another gate. */
export function GateList({
  rows,
  placeholder,
  onRefresh,
}: GateListProps): ReactElement {
  const { firstShiftedIndex, reportRowHeight } = useShiftedRows(
    rows.map(({ id }) => id)
  );
  return (
    <ScreenList
      data={rows}
      renderItem={({ item: row, index }) => (
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) =>
            reportRowHeight(row.id, nativeEvent.layout.height)
          }
          style={index >= firstShiftedIndex && styles.shiftedRow}
        >
          {renderRow(row)}
        </View>
      )}
      onRefresh={onRefresh}
      ListFooterComponent={placeholder}
      ListFooterComponentStyle={styles.placeholder}
    />
  );
}

const styles = StyleSheet.create({
  shiftedRow: { pointerEvents: 'none' },
  placeholder: { flexGrow: 1 },
});
