import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../components/ui/layout';
import { ItemNameDialog } from '../screens/overlays/ItemNameDialog';
import { ProPrompt } from '../screens/overlays/ProPrompt';
import { useDiaryLifetime } from '../store/diaryLifetime';
import { DiaryTabs } from './DiaryTabs';
import type { TabName } from './routes';

interface Props {
  /** The empty tabs are built out of sight while the database opens, so the two waits overlap. */
  isOpening?: boolean;
}

/** A restore starts every screen and stack afresh, and leaves the user on the same tab. */
export function Diary({ isOpening = false }: Props) {
  // The first diary moves into the tabs that were built for it.
  const generation = useDiaryLifetime((state) => Math.max(1, state.generation));
  const [tab, setTab] = useState<TabName>('Today');
  // Built in slices, between which the database gets its answers.
  const isBuilt = useDeferredValue(true, !isOpening);
  return (
    <View
      collapsable={false}
      aria-hidden={isOpening}
      style={[layout.fill, isOpening && styles.unseen]}
    >
      {isBuilt && <DiaryTabs key={generation} firstTab={tab} onTab={setTab} />}
      {!isOpening && <ItemNameDialog />}
      {!isOpening && <ProPrompt />}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0, pointerEvents: 'none' },
});
