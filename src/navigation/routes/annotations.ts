import type { EditorTarget } from '@/domain/annotations/editorSession';
import { AnnotationEditorScreen } from '@/screens/annotations/AnnotationEditorScreen';
import { AnnotationsScreen } from '@/screens/annotations/AnnotationsScreen';
import { CardDesignerScreen } from '@/screens/annotations/CardDesignerScreen';

import type { RouteTable } from '../routeTable';

export interface AnnotationsParams {
  Annotations: { bookId?: string } | undefined;
  AnnotationEditor: Omit<EditorTarget, 'text'> | undefined;
  SharedText: Pick<EditorTarget, 'text'> | undefined;
  CardDesigner: { annotationId: string };
}

export const annotationsRoutes: RouteTable<AnnotationsParams> = {
  Annotations: { component: AnnotationsScreen, path: 'annotations' },
  AnnotationEditor: { component: AnnotationEditorScreen, path: 'annotations/editor' },
  SharedText: { component: AnnotationEditorScreen, path: 'share' },
  CardDesigner: { component: CardDesignerScreen, path: 'annotations/:annotationId/card' },
};
