import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Hermes caches the UTC offset, so `Date` ignores a new time zone until this is called. */
  resetCache(): void;
}

export default TurboModuleRegistry.get<Spec>('NativeTimeZone');
