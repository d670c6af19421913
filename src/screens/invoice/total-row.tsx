import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountLine } from './amount-line';
import { Caption } from './caption';
import { useDetails } from './details';
import { rowStyles } from './row-styles';
import type { TotalEntry } from './total-entries';

export function TotalRow({ entries }: { entries: TotalEntry[] }): ReactElement {
  return (
    <View style={rowStyles.padded}>
      {entries.map((entry, index) => (
        <TotalEntryView key={index} entry={entry} />
      ))}
    </View>
  );
}

function TotalEntryView({ entry }: { entry: TotalEntry }): ReactElement {
  const { title, caption = '', amount, details = [], isEmphasized } = entry;
  const { toggle, panel } = useDetails(title, details);
  return (
    <View style={styles.entry}>
      <View style={rowStyles.texts}>
        <AmountLine title={title} amount={amount} variant={isEmphasized ? 'name' : 'body'} />
        <Caption text={caption} trailing={toggle} />
      </View>
      {panel}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 8 },
});
