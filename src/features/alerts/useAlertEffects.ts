export function useAlertEffects(): void {}
