/* eslint-env browser */
import {expect} from '@playwright/test';

/** Runs in the page. Describing the nodes that pass would take longer than checking them. */
async function findSeriousViolations() {
  const {violations} = await window.axe.run({
    resultTypes: ['violations'],
    selectors: false,
  });
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

export async function expectAccessible(page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  }
  expect(await page.evaluate(findSeriousViolations)).toEqual([]);
}
