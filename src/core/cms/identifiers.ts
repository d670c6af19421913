export const ContentType = {
  Data: '1.2.840.113549.1.7.1',
  SignedData: '1.2.840.113549.1.7.2',
  TimestampInfo: '1.2.840.113549.1.9.16.1.4',
} as const;

export const AttributeType = {
  ContentType: '1.2.840.113549.1.9.3',
  MessageDigest: '1.2.840.113549.1.9.4',
  SigningTime: '1.2.840.113549.1.9.5',
  Countersignature: '1.2.840.113549.1.9.6',
  SigningCertificate: '1.2.840.113549.1.9.16.2.12',
  SignatureTimestamp: '1.2.840.113549.1.9.16.2.14',
  CertificateValues: '1.2.840.113549.1.9.16.2.23',
  RevocationValues: '1.2.840.113549.1.9.16.2.24',
  SigningCertificateV2: '1.2.840.113549.1.9.16.2.47',
  AdobeRevocationArchival: '1.2.840.113583.1.1.8',
} as const;
