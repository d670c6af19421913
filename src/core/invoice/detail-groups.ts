import type { BlockReader } from './block-reader';
import type { FieldName } from './fields';
import type { DetailField, DetailGroup, DetailGroupName } from './model';

/** A list of one group, or an empty list when there are no fields. */
export function createGroup(name: DetailGroupName | null, fields: DetailField[]): DetailGroup[] {
  return fields.length > 0 ? [{ name, fields }] : [];
}

/** One group for each `name` child of `parent`. */
export function readGroups(
  parent: BlockReader,
  name: DetailGroupName,
  fieldNames: readonly FieldName[],
): DetailGroup[] {
  return parent.getBlocks(name).flatMap((block) => {
    const fields = block.readDetails(fieldNames);
    const lineNumbers = block.readRepeatedField('RiferimentoNumeroLinea');
    if (lineNumbers.length > 0) {
      fields.push({ name: 'RiferimentoNumeroLinea', value: lineNumbers.join(', ') });
    }
    return createGroup(name, fields);
  });
}

export function getFieldValue(fields: DetailField[], name: FieldName): string | null {
  return fields.find((field) => field.name === name)?.value ?? null;
}
