import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrisisButton } from '../../components/crisis/CrisisButton';
import { Page } from '../../components/ui/Page';
import { PageTitle } from '../../components/ui/PageTitle';
import { useCrisisStore } from '../../store/crisisStore';

interface Props {
  title: string;
  subtitle: string;
  action?: ReactNode;
  children?: ReactNode;
}

/** Any screen that stands before the diary. Each one offers Crisis help. */
export function GatePage({ title, subtitle, action, children }: Props) {
  const showCrisisHelp = useCrisisStore((state) => state.show);
  const top = (
    <>
      <View />
      <CrisisButton onPress={showCrisisHelp} />
    </>
  );
  return (
    <Page standsAlone top={top} bottom={action}>
      <PageTitle title={title} subtitle={subtitle} />
      {children}
    </Page>
  );
}
