import { PASSPHRASE_MAX } from '../../lib/limits';

/** Props for a passphrase's Field. Shown or not, the keyboard must not change it. */
export function passphraseInput(isShown: boolean) {
  return {
    secureTextEntry: !isShown,
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
    limit: PASSPHRASE_MAX,
  } as const;
}
