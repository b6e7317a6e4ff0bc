import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { visitEveryScreen } from './support/allScreens';

const SETTINGS_VARIANTS = [
  { language: 'en', appearance: 'light', gasUnit: 'mmHg' },
  { language: 'nb', appearance: 'dark', gasUnit: 'kPa' },
];

for (const settings of SETTINGS_VARIANTS) {
  test(`axe finds no serious fault on any screen in ${settings.language}, ${settings.appearance}`, async ({
    page,
  }) => {
    test.slow();
    const faults = [];
    await visitEveryScreen(page, settings, async (screenName) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      faults.push(...seriousViolations.map(({ id, nodes }) => `${screenName}: ${id}: ${nodes[0].html}`));
    });
    expect(faults).toEqual([]);
  });
}
