export function useSyncEffects(): void {}
