import { View } from 'react-native';
import { USEFULNESS_SCALE, wordScale } from '../../domain/card/answerWording';
import { kindColors } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { ScaleRadios } from './ScaleRadios';

interface Props {
  label: string;
  value: number | null;
  onChange: (value: number | null) => void;
}

export function Usefulness({ label, value, onChange }: Props) {
  return (
    <View style={layout.tight}>
      <AppText variant="small" color="faint">
        Optional: {wordScale(USEFULNESS_SCALE)} to you
      </AppText>
      <ScaleRadios
        name={label}
        scale={USEFULNESS_SCALE}
        value={value}
        color={kindColors.skill}
        onSelect={onChange}
      />
      {value !== null && (
        <Button
          look="link"
          color="secondary"
          title="Remove rating"
          spokenName={`Remove rating of ${label}`}
          onPress={() => onChange(null)}
          style={layout.start}
        />
      )}
    </View>
  );
}
