import { type TurboModule, TurboModuleRegistry } from 'react-native';

/** The iOS App Group container, which the app shares with its widget and share extensions. */
export interface Spec extends TurboModule {
  /** Replaces the snapshot file and reloads the widgets' timelines. */
  writeWidgetSnapshot(json: string): Promise<void>;
  /** Returns the texts that the share extension has queued, oldest first, and empties the queue. */
  takeSharedTexts(): Promise<string[]>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('NativeAppGroup');
