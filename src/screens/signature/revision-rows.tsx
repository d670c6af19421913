import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardRow } from '@/components/card';
import { Chevron, Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import type { Signer } from '@/core/verdict/schema';

import { FindingLine } from './finding-line';
import { hasSignedVersion } from './wording/signer-facts';

interface RevisionRowsProps {
  documentId: string;
  signer: Signer;
}

/** What was added to a PDF after this signature, and the way to the version that it covers. */
export function RevisionRows({ documentId, signer }: RevisionRowsProps): ReactElement {
  const { t } = useTranslation('signature');
  const router = useRouter();
  const laterChanges = signer.location.type === 'pdf' ? signer.location.laterChanges : [];
  return (
    <>
      {laterChanges.length > 0 && (
        <CardRow>
          {laterChanges.map((change) => (
            <FindingLine
              key={change}
              status="info"
              title={t(`revision.${change}`)}
              description={t('revision.permitted')}
            />
          ))}
        </CardRow>
      )}
      {hasSignedVersion(signer) && (
        <ListRow
          title={t('revision.view')}
          titleColor="accent"
          leading={<Icon name="document-text-outline" color="accent" />}
          trailing={<Chevron />}
          onPress={() =>
            router.push({
              pathname: '/signed-version',
              params: { id: documentId, signerId: signer.id },
            })
          }
        />
      )}
    </>
  );
}
