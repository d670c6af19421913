import type { Signer } from '@/core/verdict/schema';
import { joinParts } from '@/i18n/join-parts';

import { isSeal } from './signer-facts';
import type { Translator } from './translator';

export function describeSignerName({ chain }: Signer, { t }: Translator): string {
  return chain[0]?.subject.displayName || t('signer.unknown');
}

/** Null for a signer who is not a person, or whose name has no letters. */
export function getInitials(signer: Signer): string | null {
  const subject = signer.chain[0]?.subject;
  if (!subject || isSeal(signer)) return null;
  const { givenName, surname, displayName } = subject;
  const words = givenName && surname ? [givenName, surname] : displayName.split(' ');
  const letters = words
    .map((word) => word.charAt(0).toUpperCase())
    .filter((letter) => letter !== letter.toLowerCase());
  return letters.slice(0, 2).join('') || null;
}

/** The capacity in which the signer acts: title and organization. */
export function describeRole({ chain }: Signer): string | null {
  const subject = chain[0]?.subject;
  if (!subject) return null;
  const parts = [subject.title, subject.organization];
  return joinParts(parts.filter((part) => part !== subject.displayName)) || null;
}

/** Regulation (EU) 910/2014, article 3(12): a qualified signature needs a secure device too. */
export function describeLevel(signer: Signer, { t }: Translator): string {
  const type = isSeal(signer) ? 'seal' : 'signature';
  if (!signer.isQualified) return t(`level.${type}.basic`);
  return signer.chain[0]?.isKeyOnSecureDevice
    ? t(`level.${type}.qualified`)
    : t(`level.${type}.qualifiedCertificate`);
}

/** Where the signature is among `signers`. */
export function describePosition(
  signer: Signer,
  signers: readonly Signer[],
  translator: Translator,
): string {
  const { t } = translator;
  const parent = signers.find(({ id }) => id === signer.parentId);
  if (parent) {
    return t('position.countersignature', { name: describeSignerName(parent, translator) });
  }
  const { location } = signer;
  switch (location.type) {
    case 'pdf':
      return t('position.pdf', { number: location.signatureNumber });
    case 'xml':
      return t('position.xml');
    case 'envelope':
      return describeEnvelope(location.level, signers, translator);
  }
}

function describeEnvelope(level: number, signers: readonly Signer[], { t }: Translator): string {
  const locations = signers.filter(({ parentId }) => !parentId).map(({ location }) => location);
  const levels = locations.flatMap((location) => ('level' in location ? location.level : []));
  const total = Math.max(...levels);
  if (total > 2) return t('position.envelopeLevel', { level, total });
  if (total === 2) return t(level === 1 ? 'position.outerEnvelope' : 'position.innerEnvelope');
  const isParallel = levels.length > 1 && levels.length === locations.length;
  return t(isParallel ? 'position.parallel' : 'position.envelope');
}
