import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Day } from '../../types/diary';
import { DayCardScreen } from '../card/DayCardScreen';

type Props = StaticScreenProps<{ date: Day }>;

export function DayDetailScreen({ route }: Props) {
  const navigation = useNavigation();
  return (
    <DayCardScreen
      date={route.params.date}
      opensReadOnly
      onChangeDate={(date) => navigation.navigate('DayDetail', { date })}
      onBack={navigation.goBack}
    />
  );
}
