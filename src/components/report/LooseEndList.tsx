import { View } from 'react-native';
import {
  datedChainTitle,
  wordLooseEnds,
  type ChainName,
  type LooseEnds,
} from '../../domain/report/looseEnds';
import type { ColorName } from '../../lib/theme';
import type { Day } from '../../types/diary';
import { DayLinks } from '../calendar/DayLinks';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface Props {
  looseEnds: LooseEnds;
  onOpenDay: (day: Day) => void;
  onOpenChain: (id: string) => void;
}

export function LooseEndList({ looseEnds, onOpenDay, onOpenChain }: Props) {
  if (wordLooseEnds(looseEnds) === null) return null;

  const chainLinks = (title: string, chains: ChainName[], color: ColorName = 'secondary') =>
    chains.length > 0 && (
      <View style={layout.tight}>
        <AppText color={color}>{title}</AppText>
        {chains.map((chain) => (
          <ListRow
            key={chain.id}
            title={datedChainTitle(chain)}
            spokenName={`${title}: ${datedChainTitle(chain)}`}
            onPress={() => onOpenChain(chain.id)}
          />
        ))}
      </View>
    );

  return (
    <Section title="Worth a look" hint="Tap one to finish it, or share the report as it is.">
      <View style={layout.stack}>
        <DayLinks
          title="Unsaved changes, not in this report"
          color="amber"
          days={looseEnds.unsavedDays}
          onOpen={onOpenDay}
        />
        {chainLinks('Chains with unsaved changes', looseEnds.unsavedChains, 'amber')}
        <DayLinks
          title="Drafts, counted as they are"
          days={looseEnds.draftDays}
          onOpen={onOpenDay}
        />
        <DayLinks title="Missing days" days={looseEnds.missingDays} onOpen={onOpenDay} />
        {chainLinks('Draft chains, not printed', looseEnds.draftChains)}
      </View>
    </Section>
  );
}
