import { View } from 'react-native';
import { AppText } from './AppText';
import { Heading } from './Heading';
import { layout } from './layout';

interface Props {
  title: string;
  subtitle?: string;
}

export function PageTitle({ title, subtitle }: Props) {
  return (
    <View style={layout.tight}>
      <Heading variant="title">{title}</Heading>
      {subtitle && <AppText color="secondary">{subtitle}</AppText>}
    </View>
  );
}
