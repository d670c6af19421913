import type { ServiceStatus } from '@/core/trust-list/schema';

import type { TestService } from '../pki/listed-services';

export interface ListEntry extends TestService {
  /** Replaces the path after `Svctype/`, such as `CA/PKC`. */
  typePath?: string;
  /** Additional service information, such as `ForWebSiteAuthentication`. */
  usages?: string[];
}

export interface ListContent {
  territory: string;
  sequenceNumber: number;
  issueDate: string;
  nextUpdate: string;
  services: readonly ListEntry[];
}

const URI_BASE = 'http://uri.etsi.org/TrstSvc';
const TYPE_PATHS: Record<TestService['serviceType'], string> = {
  qualified_ca: 'CA/QC',
  timestamp: 'TSA/QTST',
  identity_card: 'IdV',
};

function buildName(name: string): string {
  return `<Name xml:lang="en">${name.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</Name>`;
}

function buildServiceState(service: ListEntry, { status, since }: ServiceStatus): string {
  const typePath = service.typePath ?? TYPE_PATHS[service.serviceType];
  const certificate = Buffer.from(service.certificate.der).toString('base64');
  return `
          <ServiceTypeIdentifier>${URI_BASE}/Svctype/${typePath}</ServiceTypeIdentifier>
          <ServiceName>${buildName(service.serviceName)}</ServiceName>
          <ServiceDigitalIdentity>
            <DigitalId><X509Certificate>${certificate}</X509Certificate></DigitalId>
          </ServiceDigitalIdentity>
          <ServiceStatus>${URI_BASE}/TrustedList/Svcstatus/${status}</ServiceStatus>
          <StatusStartingTime>${since}</StatusStartingTime>`;
}

function buildUsageExtension(usage: string): string {
  return `
            <Extension Critical="true"><AdditionalServiceInformation>
              <URI xml:lang="en">${URI_BASE}/TrustedList/SvcInfoExt/${usage}</URI>
            </AdditionalServiceInformation></Extension>`;
}

/** Builds a `TrustServiceProvider` element that has one service. */
export function buildProviderXml(service: ListEntry): string {
  const [currentState, ...earlierStates] = service.statusHistory.map((status) =>
    buildServiceState(service, status),
  );
  const history = earlierStates.map(
    (state) => `<ServiceHistoryInstance>${state}</ServiceHistoryInstance>`,
  );
  const extensions = (service.usages ?? []).map(buildUsageExtension);
  return `
    <TrustServiceProvider>
      <TSPInformation><TSPName>${buildName(service.providerName)}</TSPName></TSPInformation>
      <TSPServices><TSPService>
        <ServiceInformation>${currentState}
          <ServiceInformationExtensions>${extensions.join('')}</ServiceInformationExtensions>
        </ServiceInformation>
        <ServiceHistory>${history.join('')}</ServiceHistory>
      </TSPService></TSPServices>
    </TrustServiceProvider>`;
}

/** Builds an unsigned list with the elements of ETSI TS 119 612 that the app reads. */
export function buildListXml(content: ListContent): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrustServiceStatusList xmlns="http://uri.etsi.org/02231/v2#" Id="list">
  <SchemeInformation Id="scheme">
    <TSLVersionIdentifier>6</TSLVersionIdentifier>
    <TSLSequenceNumber>${content.sequenceNumber}</TSLSequenceNumber>
    <SchemeOperatorName>${buildName('Plico test list')}</SchemeOperatorName>
    <SchemeTerritory>${content.territory}</SchemeTerritory>
    <ListIssueDateTime>${content.issueDate}</ListIssueDateTime>
    <NextUpdate><dateTime>${content.nextUpdate}</dateTime></NextUpdate>
  </SchemeInformation>
  <TrustServiceProviderList>${content.services.map(buildProviderXml).join('')}
  </TrustServiceProviderList>
</TrustServiceStatusList>`;
}
