import { fromBase64 } from '@exodus/bytes/base64.js';

import { readOrNull } from '../read-or-null';
import type { TrustAnchor, TrustList } from '../trust-list/schema';
import { type Certificate, parseCertificate } from './parse-certificate';

export interface ListedCertificate {
  list: TrustList;
  anchor: TrustAnchor;
  certificate: Certificate;
}

// Lists are immutable, so both caches live exactly as long as their list.
const anchorIndexes = new WeakMap<TrustList, Map<string, TrustAnchor[]>>();
const anchorCertificates = new WeakMap<TrustAnchor, Certificate>();

export function groupBySubjectKey<Item extends { subjectKey: string }>(
  items: readonly Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(item.subjectKey);
    if (group) group.push(item);
    else groups.set(item.subjectKey, [item]);
  }
  return groups;
}

function getAnchorIndex(list: TrustList): Map<string, TrustAnchor[]> {
  const index = anchorIndexes.get(list) ?? groupBySubjectKey(list.anchors);
  anchorIndexes.set(list, index);
  return index;
}

function getAnchorCertificate(anchor: TrustAnchor): Certificate | null {
  const certificate =
    anchorCertificates.get(anchor) ??
    readOrNull(() => parseCertificate(fromBase64(anchor.certDer)));
  if (certificate) anchorCertificates.set(anchor, certificate);
  return certificate;
}

/** Returns the services of `serviceTypes` with this subject, and parses no other certificate. */
export function findListedCertificates(
  subjectKey: string,
  serviceTypes: readonly TrustAnchor['serviceType'][],
  trustLists: readonly TrustList[],
): ListedCertificate[] {
  return trustLists.flatMap((list) =>
    (getAnchorIndex(list).get(subjectKey) ?? []).flatMap((anchor) => {
      const certificate = serviceTypes.includes(anchor.serviceType) && getAnchorCertificate(anchor);
      return certificate ? [{ list, anchor, certificate }] : [];
    }),
  );
}

/** Parses every certificate of `serviceType`, for a search in which the subject is unknown. */
export function listServiceCertificates(
  serviceType: TrustAnchor['serviceType'],
  trustLists: readonly TrustList[],
): Certificate[] {
  return trustLists
    .flatMap(({ anchors }) => anchors.filter((anchor) => anchor.serviceType === serviceType))
    .flatMap((anchor) => getAnchorCertificate(anchor) ?? []);
}
