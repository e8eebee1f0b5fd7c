import * as LocalAuthentication from 'expo-local-authentication';

/** Weak face unlock does not count: the prompt would refuse it. */
export async function hasBiometrics(): Promise<boolean> {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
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
