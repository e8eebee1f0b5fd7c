/** The package does not export this file, so metro.config.js gives it a name. */
declare module 'expo-sqlite-file-pool' {
  interface FilePool {
    getCapacity(): number;
    addCapacity(files: number): Promise<number>;
  }
  export const AccessHandlePoolVFS: {
    prototype: Record<string, (...args: unknown[]) => number>;
    create(name: string, module: unknown): Promise<FilePool>;
  };
}
