export function useAccessSync(): void {}
