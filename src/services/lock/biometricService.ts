import * as LocalAuthentication from 'expo-local-authentication';

export async function hasBiometrics(): Promise<boolean> {
  return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();
}

export async function passesBiometrics(): Promise<boolean> {
  if (!(await hasBiometrics())) return false;
  const { success } = await LocalAuthentication.authenticateAsync({
    promptMessage: 'Unlock your diary',
    cancelLabel: 'Use PIN',
    fallbackLabel: '',
    // Otherwise the phone's own passcode would open the diary.
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
  return success;
}
