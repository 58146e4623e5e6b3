export function useClubEffects(): void {}
