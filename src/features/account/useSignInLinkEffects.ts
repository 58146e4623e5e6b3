export function useSignInLinkEffects(): void {}
