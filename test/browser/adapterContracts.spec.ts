import { DEVICE_CONTRACTS } from '../contracts/deviceContracts';
import { expect, test } from './support/fixtures';

test.use({ permissions: ['camera'] });

for (const [adapterName, contractCases] of Object.entries(DEVICE_CONTRACTS)) {
  test.describe(`browser ${adapterName}`, () => {
    contractCases.forEach(({ title, expected }, caseIndex) => {
      test(title, async ({ page }) => {
        await page.goto('/health');
        await page.addScriptTag({ url: '/contracts.js', type: 'module' });
        const actual = await page.evaluate(
          caseKey => window.runContractCase(...caseKey),
          [adapterName, caseIndex],
        );
        expect(actual).toEqual(expected);
      });
    });
  });
}
