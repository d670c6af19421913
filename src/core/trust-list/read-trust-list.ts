import { toBase64 } from '@exodus/bytes/base64.js';

import { readSubjectKey } from '../certificate/parse-certificate';
import type { TaskContext } from '../context';
import { readOrNull } from '../read-or-null';
import { sanitizeText } from '../text/sanitize-text';
import {
  findElements,
  getAttribute,
  getText,
  readBase64,
  readDateTime,
  requireElement,
  type XmlElement,
  XmlError,
} from '../xml/xml-tree';
import type { ServiceStatus, TrustAnchor, TrustList } from './schema';

// Every value is read by child steps from the root, so none comes from inside the signature.
// The elements are those of ETSI TS 119 612 §5.

export type SchemeInformation = Pick<
  TrustList,
  'operatorName' | 'sequenceNumber' | 'issueDate' | 'nextUpdate'
> & { territory: string };

const TRUST_LIST_NAMESPACE = 'http://uri.etsi.org/02231/v2#';
const SERVICE_TYPE_BASE = 'http://uri.etsi.org/TrstSvc/Svctype/';
const USAGE_BASE = 'http://uri.etsi.org/TrstSvc/TrustedList/SvcInfoExt/';

const SERVICE_TYPES = new Map<string, TrustAnchor['serviceType']>([
  [`${SERVICE_TYPE_BASE}CA/QC`, 'qualified_ca'],
  [`${SERVICE_TYPE_BASE}TSA`, 'timestamp'],
  [`${SERVICE_TYPE_BASE}TSA/QTST`, 'timestamp'],
  [`${SERVICE_TYPE_BASE}TSA/TSS-QC`, 'timestamp'],
  [`${SERVICE_TYPE_BASE}TSA/TSS-AdESQCandQES`, 'timestamp'],
  [`${SERVICE_TYPE_BASE}IdV`, 'identity_card'],
]);

/** The number of services read between two yields. */
const SLICE_SERVICE_COUNT = 25;

/** Throws `XmlError` when `root` is not a trust list or lacks a required value. */
export function readSchemeInformation(root: XmlElement): SchemeInformation {
  if (root.localName !== 'TrustServiceStatusList' || root.namespaceUri !== TRUST_LIST_NAMESPACE) {
    throw new XmlError(`Expected root TrustServiceStatusList, found ${root.name}`);
  }
  const scheme = requireElement(root, 'SchemeInformation');
  const sequenceNumber = getText(requireElement(scheme, 'TSLSequenceNumber'));
  if (!/^\d{1,15}$/.test(sequenceNumber)) throw new XmlError('TSLSequenceNumber is not an integer');
  return {
    territory: getText(requireElement(scheme, 'SchemeTerritory')),
    operatorName: readName(requireElement(scheme, 'SchemeOperatorName')),
    sequenceNumber: Number(sequenceNumber),
    issueDate: readIsoTime(requireElement(scheme, 'ListIssueDateTime')),
    nextUpdate: readIsoTime(requireElement(scheme, 'NextUpdate', 'dateTime')),
  };
}

/** Throws `XmlError` when a service of a relevant type lacks a required value. */
export async function readAnchors(
  root: XmlElement,
  { yieldControl }: TaskContext,
): Promise<TrustAnchor[]> {
  const anchors: TrustAnchor[] = [];
  let serviceCount = 0;
  for (const provider of findElements(root, 'TrustServiceProviderList', 'TrustServiceProvider')) {
    const providerName = readName(requireElement(provider, 'TSPInformation', 'TSPName'));
    for (const service of findElements(provider, 'TSPServices', 'TSPService')) {
      if (serviceCount++ % SLICE_SERVICE_COUNT === 0) await yieldControl?.();
      anchors.push(...readServiceAnchors(service, providerName));
    }
  }
  return anchors;
}

function readServiceAnchors(service: XmlElement, providerName: string): TrustAnchor[] {
  const information = requireElement(service, 'ServiceInformation');
  const typeUri = getText(requireElement(information, 'ServiceTypeIdentifier'));
  const serviceType = SERVICE_TYPES.get(typeUri);
  if (!serviceType || (serviceType === 'qualified_ca' && isForWebsitesOnly(information))) return [];

  const serviceName = readName(requireElement(information, 'ServiceName'));
  const earlierStatuses = findElements(service, 'ServiceHistory', 'ServiceHistoryInstance')
    .map(readStatus)
    .sort((left, right) => Date.parse(right.since) - Date.parse(left.since));
  const statusHistory = [readStatus(information), ...earlierStatuses];

  const identity = requireElement(information, 'ServiceDigitalIdentity');
  return findElements(identity, 'DigitalId', 'X509Certificate').flatMap((element) => {
    const der = readBase64(element);
    const subjectKey = der && readOrNull(() => readSubjectKey(der));
    // One unreadable certificate must not keep the withdrawals in the same list from taking effect.
    if (!der || subjectKey === null) return [];
    const certDer = toBase64(der);
    return { serviceType, providerName, serviceName, statusHistory, subjectKey, certDer };
  });
}

function isForWebsitesOnly(information: XmlElement): boolean {
  const path = ['ServiceInformationExtensions', 'Extension', 'AdditionalServiceInformation', 'URI'];
  const usages = findElements(information, ...path).map(getText);
  return (
    usages.includes(`${USAGE_BASE}ForWebSiteAuthentication`) &&
    !usages.includes(`${USAGE_BASE}ForeSignatures`) &&
    !usages.includes(`${USAGE_BASE}ForeSeals`)
  );
}

function readStatus(information: XmlElement): ServiceStatus {
  const statusUri = getText(requireElement(information, 'ServiceStatus'));
  return {
    status: statusUri.slice(statusUri.lastIndexOf('/') + 1).toLowerCase(),
    since: readIsoTime(requireElement(information, 'StatusStartingTime')),
  };
}

/** English is the one language that every name must have (§5.1.4). */
function readName(parent: XmlElement): string {
  const names = findElements(parent, 'Name');
  const name = names.find((element) => getAttribute(element, 'xml:lang') === 'en') ?? names[0];
  if (!name) throw new XmlError(`${parent.name} has no Name`);
  return sanitizeText(getText(name));
}

function readIsoTime(element: XmlElement): string {
  const time = readDateTime(element);
  if (!time) throw new XmlError(`${element.name} is not a date and time`);
  return time.toISOString();
}
