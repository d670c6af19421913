import { getForm } from '../structure/form';
import { toArray, toNumber } from '../syntax/objects';
import { type Change, createContentChange, METADATA_KEYS } from './change';
import type { ValueComparator } from './value-comparator';

const HARMLESS_CATALOG_KEYS = [
  ...['DSS', 'Perms', 'Legal', 'Extensions', 'Version'],
  ...METADATA_KEYS,
  ...['StructTreeRoot', 'MarkInfo', 'Lang'],
];
const IGNORED_CATALOG_KEYS = new Set(['Pages', 'AcroForm', ...HARMLESS_CATALOG_KEYS]);
/** `DR`, `DA`, `Q` and `NeedAppearances` are compared for each field that they affect. */
const IGNORED_FORM_KEYS = new Set([
  'Fields',
  'SigFlags',
  'XFA',
  'DR',
  'DA',
  'Q',
  'NeedAppearances',
]);
const XFA_VALUE_PACKETS = ['datasets', 'form'];
const XFA_METADATA_PACKET = 'xmpmeta';

/** Compares the document-level dictionaries, without the pages and the fields. */
export function compareCatalogs(comparator: ValueComparator): Change[] {
  const { earlier, later } = comparator;
  const changedKeys = [
    ...comparator.listChangedKeys(earlier.getCatalog(), later.getCatalog(), IGNORED_CATALOG_KEYS),
    ...comparator.listChangedKeys(getForm(earlier), getForm(later), IGNORED_FORM_KEYS),
  ];
  return [...changedKeys.map((key) => createContentChange(`/${key}`)), ...compareXfa(comparator)];
}

/** Compares what decides how the objects of a revision are read. */
export function compareTrailers(comparator: ValueComparator): Change[] {
  const { earlier, later } = comparator;
  const [earlierEncryption, laterEncryption] = [earlier, later].map((revision) =>
    revision.getDictionary(revision.trailer, 'Encrypt'),
  );
  if (!later.getCatalog()) return [createContentChange('trailer /Root')];
  if (!comparator.isEqual('Encrypt', earlierEncryption, laterEncryption)) {
    return [createContentChange('trailer /Encrypt')];
  }
  const [earlierId, laterId] = [earlier, later].map(
    (revision) => revision.getElements(revision.trailer, 'ID')[0],
  );
  if (earlierEncryption && !comparator.isEqual('ID', earlierId, laterId)) {
    return [createContentChange('trailer /ID')];
  }
  // Viewers drop the objects whose number is not below /Size.
  const [earlierSize = 0, laterSize = 0] = [earlier, later].map(
    (revision) => toNumber(revision.getValue(revision.trailer, 'Size')) ?? 0,
  );
  return laterSize < earlierSize ? [createContentChange('trailer /Size')] : [];
}

/** An XFA form is one stream, or an array in which each stream follows its packet name. */
function compareXfa(comparator: ValueComparator): Change[] {
  const { earlier, later } = comparator;
  const earlierXfa = earlier.getValue(getForm(earlier), 'XFA');
  const laterXfa = later.getValue(getForm(later), 'XFA');
  if (comparator.isEqual('XFA', earlierXfa, laterXfa)) return [];

  const [earlierPackets, laterPackets] = [toArray(earlierXfa), toArray(laterXfa)];
  if (earlierPackets.length === 0 || earlierPackets.length !== laterPackets.length) {
    return [createContentChange('/XFA')];
  }
  return earlierPackets.flatMap((packet, index): Change[] => {
    if (comparator.isEqual('XFA', packet, laterPackets[index])) return [];
    const name = earlier.readText(earlier.resolve(earlierPackets[index - 1] ?? null)) ?? '';
    if (name === XFA_METADATA_PACKET) return [];
    return XFA_VALUE_PACKETS.includes(name)
      ? [{ type: 'form_values', fieldName: '' }]
      : [createContentChange(`/XFA packet ${name}`)];
  });
}
