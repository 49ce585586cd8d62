/* eslint-env browser */
import {expect} from '@playwright/test';
import {whenDrawn} from './drawing';

/** What these find is at most moderate, and they look at every element. */
const MILD_RULES = ['region', 'aria-allowed-role', 'aria-deprecated-role'];

/** Runs in the page. Describing the nodes that pass would take longer than checking them. */
async function findSeriousViolations(skipped) {
  const {violations} = await window.axe.run({
    resultTypes: ['violations'],
    selectors: false,
    rules: Object.fromEntries(skipped.map(id => [id, {enabled: false}])),
  });
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

export async function expectAccessible(page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  }
  await whenDrawn(page);
  expect(await page.evaluate(findSeriousViolations, MILD_RULES)).toEqual([]);
}
