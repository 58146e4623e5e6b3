import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetSnapshot } from '@/domain/widgets/snapshot';

import type { Widgets } from '../alerts';
import NativeAppGroup from './specs/NativeAppGroup';

/** The class names of the providers in android/app/src/main/java/app/pacemark/widgets. */
const WIDGET_NAMES = ['UpcomingWidget', 'QuoteWidget'];
const SNAPSHOT_KEY = 'snapshot';

export type RenderWidget = (
  widget: WidgetInfo,
  snapshot: WidgetSnapshot | null,
) => WidgetRepresentation;

const storage = createAsyncStorage('widgets');

export function createWidgets(render: RenderWidget): Widgets {
  return {
    async publish(snapshot) {
      if (NativeAppGroup) {
        await NativeAppGroup.writeWidgetSnapshot(JSON.stringify(snapshot));
        return;
      }
      await storage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({ widgetName, renderWidget: (info) => render(info, snapshot) });
      }
    },
  };
}

/** Android runs this task when a widget is added or resized, and for the periodic refresh. */
export function registerWidgetTask(render: RenderWidget): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const stored = await storage.getItem(SNAPSHOT_KEY);
    renderWidget(render(widgetInfo, JSON.parse(stored ?? 'null')));
  });
}
