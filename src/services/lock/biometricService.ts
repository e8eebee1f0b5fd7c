import * as LocalAuthentication from 'expo-local-authentication';
import { Refusal } from '../../lib/refusal';

const CANCELS = ['user_cancel', 'user_fallback', 'system_cancel', 'app_cancel'];

const REASONS: Record<string, string> = {
  lockout: 'The phone has paused face and fingerprint unlock after too many tries.',
  not_enrolled: 'This phone has no face or fingerprint set up.',
  passcode_not_set: 'Face or fingerprint unlock needs a passcode on the phone.',
  not_available: 'Face or fingerprint unlock is off or unavailable on this phone.',
  missing_usage_description: 'This build of the app is not allowed to use Face ID.',
  authentication_failed: 'The face or fingerprint was not recognized.',
  timeout: 'Face or fingerprint unlock timed out.',
};

/** Weak face unlock does not count: the prompt would refuse it. */
export async function hasBiometrics(): Promise<boolean> {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
}

/**
 * False after a cancel. Any other failure is refused with its reason. It does not ask
 * `hasBiometrics` first: during a lockout iOS answers no, and the reason would go unsaid.
 */
export async function passesBiometrics(): Promise<boolean> {
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage: 'Unlock your diary',
    cancelLabel: 'Use PIN',
    fallbackLabel: '',
    // Otherwise the phone's own passcode would open the diary.
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
  if (result.success || CANCELS.includes(result.error)) return result.success;
  const reason = REASONS[result.error] ?? 'Face or fingerprint unlock did not work.';
  throw new Refusal(`${reason} Use your PIN.`);
}
