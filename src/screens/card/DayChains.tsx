import { StyleSheet, View } from 'react-native';
import { ChainRow } from '../../components/chains/ChainRow';
import { Heading } from '../../components/ui/Heading';
import { Pending } from '../../components/ui/Pending';
import { useChains } from '../../hooks/useChains';
import { space } from '../../lib/theme';
import type { Day } from '../../types/diary';

interface Props {
  date: Day;
  onOpen: (id: string) => void;
}

export function DayChains({ date, onOpen }: Props) {
  const { rows, failure, retry } = useChains(date);
  if (failure) return <Pending failure={failure} onRetry={retry} />;
  if (!rows?.length) return null;
  return (
    <>
      <View style={styles.heading}>
        <Heading>Chains of this day</Heading>
      </View>
      {rows.map((row) => (
        <ChainRow key={row.id} row={row} showsDate={false} onOpen={onOpen} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm, marginHorizontal: space.md },
});
