import type { IconName } from '@/components/icon';
import type { CertificateDetails } from '@/core/certificate/details-schema';
import type { Signer } from '@/core/verdict/schema';
import type { Tone } from '@/theme/colors';

import { describePartyName } from './describe-party';
import { describeServiceStatus, getCurrentStatus } from './describe-service';
import { isSeal } from './signer-facts';
import type { Translator } from './translator';

interface ChainRole {
  role: string;
  icon: IconName;
  tone: Tone;
}

export interface ChainEntry extends ChainRole {
  name: string;
  /** Null for an issuer that is only named, and so has no certificate to open. */
  chainIndex: number | null;
}

export function describeChain(signer: Signer, translator: Translator): ChainEntry[] {
  const { t } = translator;
  const entries = signer.chain.map(({ subject }, chainIndex): ChainEntry => ({
    name: describePartyName(subject, translator),
    chainIndex,
    ...describeChainRole(signer, chainIndex, translator),
  }));
  const top = signer.chain.at(-1);
  if (top && !isSelfIssued(top) && !describeListedRole(signer, translator)) {
    entries.push({
      name: describePartyName(top.issuer, translator),
      chainIndex: null,
      role: t('chain.unconfirmedIssuer'),
      icon: 'help',
      tone: 'danger',
    });
  }
  return entries;
}

function isSelfIssued({ subject, issuer }: CertificateDetails): boolean {
  return subject.displayName === issuer.displayName && subject.organization === issuer.organization;
}

function describeChainRole(signer: Signer, chainIndex: number, translator: Translator): ChainRole {
  const { t } = translator;
  if (chainIndex === 0) {
    return { role: t('chain.signer'), icon: isSeal(signer) ? 'ribbon' : 'person', tone: 'accent' };
  }
  const top = signer.chain.at(-1);
  if (top && chainIndex === signer.chain.length - 1) {
    const listedRole = describeListedRole(signer, translator);
    if (listedRole) return listedRole;
    if (isSelfIssued(top)) return { role: t('chain.unlistedRoot'), icon: 'alert', tone: 'danger' };
  }
  return { role: t('chain.intermediate'), icon: 'business', tone: 'accent' };
}

/** The role of the top of the chain, when a list has its certificate. */
function describeListedRole(
  { checks: { trust } }: Signer,
  translator: Translator,
): ChainRole | null {
  const { t, formatDate } = translator;
  if (trust.status === 'issuer_not_listed' && trust.cause === 'identity_card') {
    return { role: t('chain.identityCardAuthority'), icon: 'card', tone: 'danger' };
  }
  if (!('service' in trust)) return null;
  const current = getCurrentStatus(trust.service);
  const date = formatDate(current.since);
  if (trust.status === 'granted') {
    return { role: t('chain.anchorGranted', { date }), icon: 'shield-checkmark', tone: 'success' };
  }
  const status = describeServiceStatus(current.status, translator);
  return { role: t('chain.anchorNotGranted', { status, date }), icon: 'alert', tone: 'danger' };
}
