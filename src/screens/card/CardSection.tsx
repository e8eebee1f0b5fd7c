import { CardPanel } from '../../components/card/CardPanel';
import { CardLink } from '../../components/card/CardLink';
import { QUIET_ANSWERS } from '../../domain/card/answerRules';
import { SECTION_PROMPTS } from '../../domain/card/cardWording';
import { addTitle, KIND_WORDS } from '../../domain/items/itemWording';
import { kindColors } from '../../lib/theme';
import { useItemStore } from '../../store/itemStore';
import type { CardLine } from '../../types/card';
import type { Day, ItemKind } from '../../types/diary';
import { LiveRow } from './LiveRow';
import { QuietFill } from './QuietFill';
import { SkillsSection } from './SkillsSection';

interface Props {
  date: Day;
  kind: ItemKind;
  lines: CardLine[];
}

export function CardSection({ date, kind, lines }: Props) {
  const startAdding = useItemStore((state) => state.startAdding);
  const heading = { title: KIND_WORDS[kind].title, color: kindColors[kind] };
  const quiet = QUIET_ANSWERS[kind];

  if (lines.length === 0) {
    // Most cards have no amounts, so that section waits for its first item.
    if (kind === 'amount') return null;
    const add = <CardLink title={addTitle(kind)} onPress={() => startAdding(kind)} />;
    return <CardPanel {...heading} action={add} />;
  }
  if (kind === 'skill') return <SkillsSection date={date} lines={lines} />;
  return (
    <CardPanel
      {...heading}
      prompt={SECTION_PROMPTS[kind]}
      action={quiet && <QuietFill date={date} kind={kind} lines={lines} quiet={quiet} />}
    >
      {lines.map((line) => (
        <LiveRow key={line.itemId} date={date} {...line} />
      ))}
    </CardPanel>
  );
}
