import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { Day } from '../../types/diary';
import { DayCardScreen } from './DayCardScreen';

type Props = StaticScreenProps<{ date: Day }>;

export function EditCardScreen({ route }: Props) {
  const navigation = useNavigation();
  return (
    <DayCardScreen
      date={route.params.date}
      onChangeDate={(date) => navigation.navigate('EditCard', { date })}
      onBack={navigation.goBack}
    />
  );
}
