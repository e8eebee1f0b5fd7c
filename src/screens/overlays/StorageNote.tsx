import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { RiskPanel } from '../../components/storage/RiskPanel';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { layout } from '../../components/ui/layout';
import { Message } from '../../components/ui/Message';
import { useStorageStore } from '../../store/storageStore';

const HOW_TO_INSTALL =
  'To install, choose Add to Home Screen or Install in the browser’s menu. On an iPhone the installed app starts empty, so take a backup across.';

interface Props {
  /** There the backup is just below. */
  isInSettings?: boolean;
}

/** Nothing, unless the diary is less safe here than the app promises. Only a browser's can be dismissed. */
export function StorageNote({ isInSettings = false }: Props) {
  const navigation = useNavigation();
  const risk = useStorageStore((state) => state.risk);
  const canInstall = useStorageStore((state) => state.installOffer !== null);
  const offlineFailure = useStorageStore((state) => state.offlineFailure);
  const { install, dismiss } = useStorageStore.getState();
  const isInBrowser = risk === 'evictable';

  return (
    <>
      {risk && (
        <RiskPanel risk={risk}>
          {isInBrowser && !canInstall && <AppText color="secondary">{HOW_TO_INSTALL}</AppText>}
          {(isInBrowser || !isInSettings) && (
            <View style={layout.spread}>
              {canInstall && <Button look="link" title="Install the app" onPress={install} />}
              {!isInSettings && (
                <Button
                  look="link"
                  title="Make a backup"
                  onPress={() => navigation.getParent()?.navigate('Settings')}
                />
              )}
              {isInBrowser && (
                <Button look="link" color="secondary" title="Got it" onPress={dismiss} />
              )}
            </View>
          )}
        </RiskPanel>
      )}
      {isInSettings && <Message tone="note" text={offlineFailure} />}
    </>
  );
}
