import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DisclaimerText } from '../../components/settings/DisclaimerText';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Page } from '../../components/ui/Page';
import { PageTitle } from '../../components/ui/PageTitle';
import { Panel } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { usePreferencesStore } from '../../store/preferencesStore';
import { useStorageStore } from '../../store/storageStore';
import { EraseDialog } from '../overlays/EraseDialog';
import { StorageNote } from '../overlays/StorageNote';
import { BackupSection } from './BackupSection';
import { LockSection } from './LockSection';
import { ProSection } from './ProSection';

export function SettingsScreen() {
  const navigation = useNavigation();
  const analyticsOptOut = usePreferencesStore((state) => state.analyticsOptOut);
  const setAnalyticsOptOut = usePreferencesStore((state) => state.setAnalyticsOptOut);
  const risk = useStorageStore((state) => state.risk);
  const [isErasing, setIsErasing] = useState(false);

  return (
    <Page>
      <PageTitle title="Settings" subtitle="Your card, your lock and your backups" />
      <ListRow
        title="Items"
        detail="Emotions, urges, behaviors, skills and medication"
        onPress={() => navigation.navigate('Items')}
      />
      <LockSection />
      <StorageNote isInSettings />
      <BackupSection />
      <ProSection />
      <Section title="Privacy">
        <Panel>
          <SwitchRow
            title="Opt out of analytics"
            hint="Analytics hold screen names, timings and error codes, never your diary. This version sends none of it anywhere."
            isOn={analyticsOptOut}
            onChange={setAnalyticsOptOut}
          />
          <Button
            look="danger"
            icon="trash-2"
            title="Erase all data"
            onPress={() => setIsErasing(true)}
          />
        </Panel>
      </Section>
      <Section title="Disclaimer">
        <DisclaimerText risk={risk} />
      </Section>
      {isErasing && (
        <EraseDialog title="Erase the whole diary?" onCancel={() => setIsErasing(false)} />
      )}
    </Page>
  );
}
