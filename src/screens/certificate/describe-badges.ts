import type { BadgeProps } from '@/components/badge';

import type { Translator } from '../signature/wording/translator';
import type { ChainCertificate } from './chain-certificate';

const PURPOSE_ICONS = { signature: 'create', seal: 'ribbon', website: 'globe' } as const;

/** The certificate's status at `currentTime`, then what it is for. */
export function describeBadges(
  { certificate, service, isTrusted, isQualified, revokedAt }: ChainCertificate,
  currentTime: Date,
  { t }: Translator,
): BadgeProps[] {
  const { purpose, isCertificateAuthority, isKeyOnSecureDevice } = certificate;
  const isExpired = !service && currentTime > new Date(certificate.notAfter);
  const isNotYetValid = !service && currentTime < new Date(certificate.notBefore);
  const badges: (BadgeProps | false)[] = [
    !isTrusted && {
      label: t('certificate:badges.untrusted'),
      icon: 'alert-circle',
      tone: 'danger',
    },
    revokedAt !== null && { label: t('certificate:badges.revoked'), icon: 'ban', tone: 'danger' },
    isExpired && { label: t('certificate:badges.expired'), icon: 'time', tone: 'warning' },
    isNotYetValid && { label: t('certificate:badges.notYetValid'), icon: 'time', tone: 'warning' },
    isTrusted &&
      service !== null && {
        label: t('certificate:badges.anchor'),
        icon: 'shield-checkmark',
        tone: 'success',
      },
    isQualified && {
      label: t('certificate:badges.qualified'),
      icon: 'checkmark-circle',
      tone: revokedAt || isExpired || isNotYetValid ? 'neutral' : 'success',
    },
    isCertificateAuthority && { label: t('certificate:badges.authority'), icon: 'business' },
    purpose !== null && {
      label: t(`certificate:purposes.${purpose}`),
      icon: PURPOSE_ICONS[purpose],
    },
    isQualified &&
      isKeyOnSecureDevice && { label: t('certificate:badges.secureDevice'), icon: 'hardware-chip' },
  ];
  return badges.filter((badge) => badge !== false);
}
