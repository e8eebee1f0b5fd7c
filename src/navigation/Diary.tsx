import { useState } from 'react';
import { ItemNameDialog } from '../screens/overlays/ItemNameDialog';
import { ProPrompt } from '../screens/overlays/ProPrompt';
import { useDiaryLifetime } from '../store/diaryLifetime';
import { DiaryTabs } from './DiaryTabs';
import type { TabName } from './routes';

/** A restore starts every screen and stack afresh, and leaves the user on the same tab. */
export function Diary() {
  const generation = useDiaryLifetime((state) => state.generation);
  const [tab, setTab] = useState<TabName>('Today');
  return (
    <>
      <DiaryTabs key={generation} firstTab={tab} onTab={setTab} />
      <ItemNameDialog />
      <ProPrompt />
    </>
  );
}
