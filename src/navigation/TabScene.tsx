import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HIDDEN_FROM_KEYBOARD } from '../components/ui/keyboardAccess';
import { layout } from '../components/ui/layout';

interface Props {
  children: ReactNode;
}

/** In the browser, the navigator leaves the other tabs behind the open one, where Tab would reach them. */
export function TabScene({ children }: Props) {
  const isFocused = useIsFocused();
  return <View style={[layout.fill, !isFocused && HIDDEN_FROM_KEYBOARD]}>{children}</View>;
}
