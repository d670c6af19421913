import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, FieldGrid, type FieldProps } from '@/components/field';

/** A longer value takes the whole width instead of one column. */
const MAX_COLUMN_TEXT_LENGTH = 24;

/** Consecutive short values share a two-column grid. */
export function FieldList({ fields }: { fields: FieldProps[] }): ReactElement {
  const isShort = (field?: FieldProps): boolean =>
    field !== undefined && field.value.length <= MAX_COLUMN_TEXT_LENGTH;
  const grids: FieldProps[][] = [];
  for (const field of fields) {
    const lastGrid = grids[grids.length - 1];
    if (lastGrid && isShort(lastGrid[0]) && isShort(field)) lastGrid.push(field);
    else grids.push([field]);
  }
  return (
    <View style={styles.fields}>
      {grids.map((grid, gridIndex) => (
        <FieldGrid key={gridIndex}>
          {grid.map((field, index) => (
            <Field key={index} {...field} />
          ))}
        </FieldGrid>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: 12 } });
