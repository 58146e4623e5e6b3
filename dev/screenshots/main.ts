/** Usage: npm run screenshots -- [area[/scenario] ...] [--width 320] [--font-scale 2] */
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from '../browser/launchChromium';
import { Phone } from '../browser/Phone';
import { PROJECT_DIRECTORY, runCommand } from '../scripts/python';
import { startPreviewStack } from '../stack/startPreviewStack';
import type { Scenario, Scenarios } from './scenario';

const SETTLE_MS = 350;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    'font-scale': { type: 'string', default: '1' },
    output: { type: 'string', default: path.join(PROJECT_DIRECTORY, 'screenshots') },
  },
});
const phoneOptions = {
  width: Number(values.width),
  height: Number(values.height),
  fontScale: Number(values['font-scale']),
};

function listScenarios(): [string, Scenario][] {
  const directory = path.join(__dirname, 'scenarios');
  return readdirSync(directory)
    .flatMap((file) => {
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- The name is dynamic.
      const scenarios = (require(path.join(directory, file)) as { default: Scenarios }).default;
      return Object.entries(scenarios).map(([name, scenario]): [string, Scenario] => [
        `${path.parse(file).name}/${name}`,
        scenario,
      ]);
    })
    .filter(([name]) => positionals.length === 0 || positionals.some((p) => name.startsWith(p)));
}

async function captureSchemes({ page }: Phone, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: path.join(values.output, `${name}-${colorScheme}.png`) });
  }
  console.log(name);
}

runCommand(async () => {
  const scenarios = listScenarios();
  const browser = await launchChromium();
  const stack = await startPreviewStack();
  try {
    for (const [name, runScenario] of scenarios) {
      const phone = await Phone.open(browser, stack.origin, phoneOptions);
      await runScenario(phone, (screen) => captureSchemes(phone, screen)).catch(async (error) => {
        phone.errors.push(error);
        await captureSchemes(phone, `failed-${name.replace('/', '-')}`);
      });
      for (const error of phone.errors) {
        console.error(`${name} failed:`, error);
        process.exitCode = 1;
      }
      await phone.close();
    }
  } finally {
    await Promise.all([browser.close(), stack.stop()]);
  }
});
