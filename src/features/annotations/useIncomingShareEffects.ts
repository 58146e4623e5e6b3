export function useIncomingShareEffects(): void {}
