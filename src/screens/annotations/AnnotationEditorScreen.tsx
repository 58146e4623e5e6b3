import type { ReactNode } from 'react';

import { BackHeader, Screen } from '@/components';
import { AnnotationEditor } from '@/features/annotations/editor/AnnotationEditor';
import { useEditorSession } from '@/features/annotations/editor/useEditorSession';
import { RemovedAnnotationScreen } from '@/features/annotations/RemovedAnnotationScreen';
import type { ScreenProps } from '@/screens/ScreenProps';

type Props = Pick<ScreenProps<'AnnotationEditor' | 'SharedText'>, 'route'>;

export function AnnotationEditorScreen({ route }: Props): ReactNode {
  const session = useEditorSession(route.params ?? {});
  if (session === undefined) {
    return <Screen header={<BackHeader />}>{null}</Screen>;
  }
  return session ? <AnnotationEditor {...session} /> : <RemovedAnnotationScreen />;
}
