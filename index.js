// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { createElement, useEffect } from 'react';
import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { App } from './src/App';
import { startAlerts } from './src/features/alerts/startAlerts';
import { en } from './src/i18n/en';
import { createNativeServices } from './src/platform/native/createNativeServices';
import { registerWidgetTask } from './src/platform/native/widgets';
import { getRuntime } from './src/runtime/getRuntime';
import { colorsByScheme } from './src/theme';
import { renderAndroidWidget } from './src/widgets/renderAndroidWidget';

const renderWidget = (widget, snapshot) => renderAndroidWidget(widget, snapshot, runtime);
const services = createNativeServices({
  notificationAppearance: { labels: en.alerts.system, color: colorsByScheme.light.accent },
  renderWidget,
});
const runtime = getRuntime(services);

// The system also runs this file without a screen, for a notification action or a widget update.
startAlerts(runtime);
registerWidgetTask(renderWidget);

/** On iOS, SceneDelegate.swift passes the link that opened the app as `launchUrl`. */
function Root({ launchUrl }) {
  useEffect(() => {
    if (launchUrl) {
      runtime.incomingLinks.receive(launchUrl);
    }
  }, [launchUrl]);
  return createElement(App, { services });
}

AppRegistry.registerComponent(name, () => Root);
