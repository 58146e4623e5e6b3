import { type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { ScrollContent, useContentLayout } from '@/components';

const MAX_CONTENT_WIDTH = 420;

interface SignInStepProps {
  /** Handles Android's back button, which otherwise leaves the app. */
  onBack?(): void;
  children: ReactNode;
}

/** Centres one step. Give each step its own `key`, so that it starts scrolled to the top. */
export function SignInStep({ onBack, children }: SignInStepProps): ReactNode {
  const { padding } = useContentLayout(MAX_CONTENT_WIDTH);

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <ScrollContent contentContainerStyle={[styles.content, padding]}>{children}</ScrollContent>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
