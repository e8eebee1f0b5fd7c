import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { passagesOf } from '../../lib/text';
import { AppText } from './AppText';

interface Props extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
}

/** A user's own words, with each paragraph in its own direction. */
export function Paragraphs({ text, style, ...look }: Props) {
  return (
    <View>
      {passagesOf(text).map((passage, index) => (
        <AppText key={index} style={[styles[passage.direction], style]} {...look}>
          {passage.text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
