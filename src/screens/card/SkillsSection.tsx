import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CardPanel } from '../../components/card/CardPanel';
import { CardLink } from '../../components/card/CardLink';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { SECTION_PROMPTS } from '../../domain/card/cardWording';
import { skillsAtHand, skillsByModule } from '../../domain/card/skillGroups';
import { KIND_WORDS } from '../../domain/items/itemWording';
import { kindColors, space } from '../../lib/theme';
import { useCardStore } from '../../store/cardStore';
import { useRecentDaysStore } from '../../store/recentDaysStore';
import type { CardLine } from '../../types/card';
import type { Day } from '../../types/diary';
import { LiveSkill, LiveUsefulness } from './LiveSkill';

interface Props {
  date: Day;
  lines: CardLine[];
}

export function SkillsSection({ date, lines }: Props) {
  const [showsAll, setShowsAll] = useState(false);
  const [ratedId, setRatedId] = useState<string | null>(null);
  const recentIds = useRecentDaysStore(useShallow((state) => state.recent?.skillIds ?? []));
  // A skill that is unchecked again keeps its place in the form, so it stays under the finger.
  const onCardIds = useCardStore(
    useShallow(({ open }) =>
      lines.map((line) => line.itemId).filter((id) => open[date]?.form.answers[id]),
    ),
  );
  const rated = lines.find((line) => line.itemId === ratedId);
  const usefulness = rated && <LiveUsefulness key="usefulness" date={date} line={rated} />;

  const tile = (line: CardLine) => (
    <LiveSkill
      key={line.itemId}
      date={date}
      isInList={showsAll}
      isBeingRated={line === rated}
      onRate={setRatedId}
      {...line}
    />
  );

  function fold() {
    setShowsAll(!showsAll);
    setRatedId(null);
  }

  return (
    <CardPanel
      title={KIND_WORDS.skill.title}
      color={kindColors.skill}
      prompt={SECTION_PROMPTS.skill}
      action={<CardLink title="All skills" isExpanded={showsAll} onPress={fold} />}
    >
      {showsAll ? (
        <>
          {skillsByModule(lines).map((group) => (
            <Fragment key={group.title}>
              <AppText
                role="heading"
                aria-level={3}
                variant="item"
                color="secondary"
                style={styles.module}
              >
                {group.title}
              </AppText>
              {group.lines.flatMap((line) => [tile(line), line === rated && usefulness])}
            </Fragment>
          ))}
          <Button look="link" icon="chevron-up" title="Show fewer" onPress={fold} />
        </>
      ) : (
        <>
          <View style={styles.tiles}>{skillsAtHand(lines, recentIds, onCardIds).map(tile)}</View>
          {usefulness}
        </>
      )}
    </CardPanel>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  module: { marginTop: space.sm },
});
