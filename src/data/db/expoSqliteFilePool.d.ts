/** The package does not export this file, so metro.config.js gives it a name. */
declare module 'expo-sqlite-file-pool' {
  export const AccessHandlePoolVFS: {
    prototype: Record<string, (...args: unknown[]) => number>;
  };
}
