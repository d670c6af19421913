import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Screen, ScreenHeader } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { getContentPath } from '@/stores/documents/paths';
import type { StoredDocument } from '@/stores/documents/schema';
import { useDocument } from '@/stores/documents/use-document';
import { columnStyle, useLayoutTraits } from '@/theme/layout';

import { ContentViewer } from '../content/content-viewer';
import { ReadStatus } from '../content/viewer-status';
import { InvoiceTab } from '../invoice/invoice-tab';
import { SignatureTab } from '../signature/signature-tab';
import { VerdictBanner } from '../signature/verdict-banner';
import { DocumentTitle } from './document-title';
import { TabPanel } from './tab-panel';

type Tab = 'content' | 'signature' | 'invoice';

export function DocumentScreen(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const state = useDocument(id);
  return (
    <Screen>
      {state.status === 'ready' ? (
        <DocumentTabs key={id} document={state.document} requestedTab={tab} />
      ) : (
        <>
          <ScreenHeader navigation="back" />
          <ReadStatus state={state} />
        </>
      )}
    </Screen>
  );
}

interface DocumentTabsProps {
  document: StoredDocument;
  requestedTab: string | undefined;
}

function DocumentTabs({ document, requestedTab }: DocumentTabsProps): ReactElement {
  const { t } = useTranslation(['document', 'common']);
  const router = useRouter();
  const { isBannerFixed } = useLayoutTraits();
  const { id } = document.source;
  const { invoice, innerMime } = document.inspection;

  const tabs: Tab[] = invoice ? ['content', 'signature', 'invoice'] : ['content', 'signature'];
  const selectedTab = tabs.find((tab) => tab === requestedTab) ?? (invoice ? 'invoice' : 'content');
  const selectTab = (tab: Tab): void => router.setParams({ tab });
  const openExport = (): void => router.navigate({ pathname: '/export', params: { id } });

  const banner = (
    <View style={[columnStyle, styles.spaced]}>
      <VerdictBanner document={document} onPress={() => selectTab('signature')} />
    </View>
  );
  const tabHeader = isBannerFixed ? null : banner;

  return (
    <>
      <ScreenHeader
        navigation="back"
        title={<DocumentTitle document={document} />}
        trailing={
          <IconButton icon="share-outline" label={t('common:export')} onPress={openExport} />
        }
      />
      {isBannerFixed && banner}
      <View style={[columnStyle, styles.spaced]}>
        <SegmentedControl
          segments={tabs.map((tab) => ({ value: tab, label: t(`tabs.${tab}`) }))}
          selectedValue={selectedTab}
          onSelect={selectTab}
        />
      </View>
      <View style={styles.panels}>
        <TabPanel testID="content-panel" isSelected={selectedTab === 'content'}>
          <ContentViewer
            documentId={id}
            path={getContentPath(document)}
            mimeType={innerMime}
            header={tabHeader}
            onExport={openExport}
          />
        </TabPanel>
        <TabPanel isSelected={selectedTab === 'signature'}>
          <SignatureTab document={document} header={tabHeader} />
        </TabPanel>
        <TabPanel isSelected={selectedTab === 'invoice'}>
          <InvoiceTab document={document} header={tabHeader} />
        </TabPanel>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: 12 },
  panels: { flex: 1 },
});
