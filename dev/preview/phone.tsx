/** The preview's entry point: the real app with browser and fake services. */
import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { getRuntime } from '@/runtime/getRuntime';

import { createBrowserServices } from './services/createBrowserServices';
import { simulateFontScale } from './simulateFontScale';

const parameters = new URLSearchParams(location.search);
const services = createBrowserServices();
services.links.initialUrl = parameters.get('link');
simulateFontScale(Number(parameters.get('fontScale') ?? 1));

window.pacemark = { services, runtime: getRuntime(services) };
createRoot(document.getElementById('root')!).render(<App services={services} />);
