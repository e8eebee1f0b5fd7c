import { useState } from 'react';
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
}

/** One small chart for each chosen item: lines on shared axes would hide each other's zeros. */
export function TrendsPanel({ report: { trends, days } }: Props) {
  const [chosenIds, setChosenIds] = useState(trends.slice(0, 1).map((trend) => trend.itemId));
  const toggle = (id: string) =>
    setChosenIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id].slice(-CHOSEN_MAX),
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
