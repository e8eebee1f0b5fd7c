// A browser has no keychain. docs/05-privacy.md says what that means for the lock.

export async function readSecret(key: string): Promise<string | null> {
  return localStorage.getItem(key);
}

export async function writeSecret(key: string, value: string): Promise<void> {
  localStorage.setItem(key, value);
}

export async function deleteSecret(key: string): Promise<void> {
  localStorage.removeItem(key);
}
