import type { ReactElement } from 'react';

import { CardRow } from '@/components/card';
import { Field, FieldGrid, type FieldProps } from '@/components/field';

/** A longer value would wrap in half of a phone's width. */
const MAX_COLUMN_VALUE_LENGTH = 20;

/** A card row of fields, side by side when all are short. Without fields there is no row. */
export function FieldsRow({ fields }: { fields: readonly FieldProps[] }): ReactElement | null {
  if (fields.length === 0) return null;
  const elements = fields.map((field, index) => <Field key={index} {...field} />);
  const fitsColumns = fields.every(({ value }) => value.length <= MAX_COLUMN_VALUE_LENGTH);
  return <CardRow>{fitsColumns ? <FieldGrid>{elements}</FieldGrid> : elements}</CardRow>;
}
