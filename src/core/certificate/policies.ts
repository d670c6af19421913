import { type BerElement, readChildren } from '../asn1/ber';
import { readObjectIdentifier, readString } from '../asn1/values';
import { readOrNull } from '../read-or-null';
import { sanitizeText } from '../text/sanitize-text';
import type { CertificateDetails } from './details-schema';
import { decodeExtension, ExtensionId } from './extensions';
import type { Certificate } from './parse-certificate';

const USER_NOTICE = '1.3.6.1.5.5.7.2.2';

/** RFC 5280 §4.2.1.4. A damaged policy or notice does not hide the others. */
export function readPolicies({
  extensions,
}: Certificate): Pick<CertificateDetails, 'policies' | 'usageLimits'> {
  const policies = new Set<string>();
  const usageLimits = new Set<string>();
  const elements = decodeExtension(extensions, ExtensionId.CertificatePolicies, readChildren) ?? [];
  for (const element of elements) {
    const [id, qualifierList] = readOrNull(() => readChildren(element)) ?? [];
    const oid = readOrNull(() => readObjectIdentifier(id));
    if (oid) policies.add(oid);

    const qualifiers = qualifierList && readOrNull(() => readChildren(qualifierList));
    for (const qualifier of qualifiers ?? []) {
      const notice = readOrNull(() => readUserNotice(qualifier));
      if (notice) usageLimits.add(notice);
    }
  }
  return { policies: [...policies], usageLimits: [...usageLimits] };
}

function readUserNotice(qualifier: BerElement): string | null {
  const [id, notice] = readChildren(qualifier);
  if (!notice || readObjectIdentifier(id) !== USER_NOTICE) return null;
  const explicitText = readChildren(notice).pop();
  return explicitText ? sanitizeText(readString(explicitText) ?? '') : null;
}
