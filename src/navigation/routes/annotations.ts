import type { RouteTable } from '../routeTable';

export interface AnnotationsParams {
  Annotations: { bookId?: string } | undefined;
  AnnotationEditor: { bookId?: string; annotationId?: string } | undefined;
  CardDesigner: { annotationId: string };
}

export const annotationsRoutes: RouteTable<AnnotationsParams> = {};
