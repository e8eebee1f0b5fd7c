import { View } from 'react-native';
import { KIND_WORDS } from '../../domain/items/itemWording';
import { kindColors } from '../../lib/theme';
import type { Report } from '../../types/report';
import { Choice } from '../ui/Choice';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { TrendLine } from './TrendLine';

const CHOSEN_MAX = 3;

interface Props {
  report: Report;
  /** Null until the user chooses. */
  chosen: string[] | null;
  onChoose: (itemIds: string[]) => void;
}

/** One small chart for each chosen item: lines on shared axes would hide each other's zeros. */
export function TrendsPanel({ report: { trends, days }, chosen, onChoose }: Props) {
  const offeredIds = trends.map((trend) => trend.itemId);
  const chosenIds = chosen?.filter((id) => offeredIds.includes(id)) ?? offeredIds.slice(0, 1);
  const toggle = (id: string) =>
    onChoose(
      chosenIds.includes(id)
        ? chosenIds.filter((other) => other !== id)
        : [...chosenIds, id].slice(-CHOSEN_MAX),
    );

  return (
    <Section
      title="Trends"
      hint={`Choose up to ${CHOSEN_MAX}. A gap is a missing or unanswered day.`}
    >
      <Panel>
        <View style={layout.wrap}>
          {trends.map(({ itemId, kind, title }) => (
            <Choice
              key={itemId}
              role="checkbox"
              shape="chip"
              color={kindColors[kind]}
              title={title}
              spokenName={`${title} trend, ${KIND_WORDS[kind].one}`}
              isChecked={chosenIds.includes(itemId)}
              onPress={() => toggle(itemId)}
            />
          ))}
        </View>
        {trends.map(
          (trend) =>
            chosenIds.includes(trend.itemId) && (
              <TrendLine key={trend.itemId} trend={trend} days={days} />
            ),
        )}
      </Panel>
    </Section>
  );
}
