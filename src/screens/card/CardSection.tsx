import { View } from 'react-native';
import { AnswerRow } from '../../components/card/AnswerRow';
import { ScaleEnds } from '../../components/card/ScaleEnds';
import { SkillChip } from '../../components/card/SkillChip';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { layout } from '../../components/ui/layout';
import { Panel } from '../../components/ui/Panel';
import { Section } from '../../components/ui/Section';
import { QUIET_ANSWERS } from '../../domain/card/answerRules';
import { RATING_SCALE } from '../../domain/card/answerWording';
import { skillGroups } from '../../domain/card/skillGroups';
import { addTitle, KIND_WORDS } from '../../domain/items/itemWording';
import { kindColors } from '../../lib/theme';
import { useItemStore } from '../../store/itemStore';
import type { CardLine } from '../../types/card';
import type { Day, ItemKind } from '../../types/diary';
import { LiveLine } from './LiveLine';
import { QuietFill } from './QuietFill';

const PROMPTS: Record<ItemKind, string> = {
  emotion: 'The strongest it got that day',
  urge: 'The strongest it got that day',
  target: 'Did you act on it?',
  skill: 'Tap the ones you used',
  amount: 'How much?',
  medication: 'Did you take it?',
};

interface Props {
  date: Day;
  kind: ItemKind;
  lines: CardLine[];
  recentSkillIds: string[];
  isOnLongCard: boolean;
}

export function CardSection({ date, kind, lines, recentSkillIds, isOnLongCard }: Props) {
  const startAdding = useItemStore((state) => state.startAdding);
  const quiet = QUIET_ANSWERS[kind];
  const live = (some: CardLine[], as = AnswerRow) =>
    some.map((line) => <LiveLine key={line.itemId} date={date} line={line} as={as} />);

  function content() {
    if (lines.length === 0)
      return <Button icon="plus" title={addTitle(kind)} onPress={() => startAdding(kind)} />;
    if (kind === 'skill') {
      return skillGroups(lines, recentSkillIds).map((group) => (
        <Panel key={group.title}>
          <AppText variant="small" color="secondary">
            {group.title}
          </AppText>
          <View style={layout.wrap}>{live(group.lines, SkillChip)}</View>
          {live(group.lines)}
        </Panel>
      ));
    }
    return (
      <Panel>
        {(kind === 'emotion' || kind === 'urge') && <ScaleEnds scale={RATING_SCALE} />}
        {live(lines)}
        {quiet && <QuietFill date={date} kind={kind} lines={lines} quiet={quiet} />}
      </Panel>
    );
  }

  return (
    <Section
      title={KIND_WORDS[kind].title}
      hint={lines.length > 0 ? PROMPTS[kind] : undefined}
      color={kindColors[kind]}
      isSkippable={isOnLongCard}
    >
      {content()}
    </Section>
  );
}
