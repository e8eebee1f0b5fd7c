import { Linking, Platform } from 'react-native';

export function callNumber(number: string): Promise<unknown> {
  return Linking.openURL(`tel:${number}`);
}

export function textNumber(number: string, message?: string): Promise<unknown> {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return Linking.openURL(`sms:${number}${message ? `${separator}body=${message}` : ''}`);
}
