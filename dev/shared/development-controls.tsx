import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { ScreenBody, ScreenFooter } from '@/components/screen';
import { SectionTitle } from '@/components/section-title';
import type { KeyValueStore } from '@/services/services';
import { useColors } from '@/theme/colors';

import { TRUST_LIST_MODES } from '../trust-lists/sources';
import {
  BILLING_MODES,
  readControlSettings,
  updateControlSettings,
  type ControlSettings,
} from './control-settings';
import { hasOfficialLists, listSamples, type SampleInfo } from './generated-assets';

interface DevelopmentControlsProps {
  storage: KeyValueStore;
  onOpenSample(sample: SampleInfo): void;
}

/** A bar under the app that opens the samples and the switches of the stand-ins. */
export function DevelopmentControls({
  storage,
  onOpenSample,
  children,
}: PropsWithChildren<DevelopmentControlsProps>): ReactElement {
  const colors = useColors();
  const [settings, setSettings] = useState<ControlSettings | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const insets = initialWindowMetrics?.insets;

  useEffect(() => {
    void readControlSettings(storage).then(setSettings);
  }, [storage]);

  function changeSettings(changes: Partial<ControlSettings>): void {
    void updateControlSettings(storage, changes).then(setSettings);
  }

  function openSample(sample: SampleInfo): void {
    setIsOpen(false);
    onOpenSample(sample);
  }

  return (
    <View style={styles.fill}>
      {children}
      {settings && !settings.isHidden && (
        <View style={{ backgroundColor: colors.fill, paddingBottom: insets?.bottom }}>
          <Button
            label={
              hasOfficialLists() ? 'Samples and controls' : 'Samples and controls (test lists only)'
            }
            icon="flask"
            variant="plain"
            isSmall
            onPress={() => setIsOpen(true)}
          />
        </View>
      )}
      {settings && isOpen && (
        <Modal onRequestClose={() => setIsOpen(false)}>
          <View
            style={[
              styles.fill,
              { backgroundColor: colors.background },
              { paddingTop: insets?.top, paddingBottom: insets?.bottom },
            ]}
          >
            <ScreenBody>
              <SectionTitle title="Store" />
              <ModeChoice
                modes={BILLING_MODES}
                selectedMode={settings.billingMode}
                onSelect={(billingMode) => changeSettings({ billingMode })}
              />
              <SectionTitle title="Trust list server" />
              <ModeChoice
                modes={TRUST_LIST_MODES}
                selectedMode={settings.listMode}
                onSelect={(listMode) => changeSettings({ listMode })}
              />
              {!hasOfficialLists() && (
                <Notice
                  tone="warning"
                  icon="warning"
                  title="Test lists only: real files show as untrusted"
                  description="Restart with a network connection, or with TRUST_LIST_DIRECTORY set."
                />
              )}
              <SectionTitle title="Samples" />
              <Card>
                {listSamples().map((sample) => (
                  <ListRow
                    key={sample.id}
                    title={sample.fileName}
                    subtitle={sample.description}
                    onPress={() => openSample(sample)}
                  />
                ))}
              </Card>
            </ScreenBody>
            <ScreenFooter>
              <Button label="Close" variant="secondary" onPress={() => setIsOpen(false)} />
            </ScreenFooter>
          </View>
        </Modal>
      )}
    </View>
  );
}

interface ModeChoiceProps<Mode> {
  modes: readonly Mode[];
  selectedMode: Mode;
  onSelect(mode: Mode): void;
}

function ModeChoice<Mode extends string>(props: ModeChoiceProps<Mode>): ReactElement {
  return (
    <View style={styles.modes}>
      {props.modes.map((mode) => (
        <Button
          key={mode}
          label={mode.replace('_', ' ')}
          variant={mode === props.selectedMode ? 'primary' : 'secondary'}
          isSmall
          onPress={() => props.onSelect(mode)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 8 },
});
