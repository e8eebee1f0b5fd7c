import { TextInput, type TextInputProps } from 'react-native';

export interface TextAreaProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** It grows, and never scrolls itself, which lets the page keep the cursor in view. */
export function TextArea(props: TextAreaProps) {
  return <TextInput {...props} multiline scrollEnabled={false} />;
}
