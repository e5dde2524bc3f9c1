import assert from 'node:assert/strict';
import { VIEWPORTS } from './browser.js';

// A status bar above and a home bar below, as on a tablet that shows both.
const INSETS = { top: 24, bottom: 34, left: 0, right: 0 };

/** Runs in the page. It names each control or message that a person could not see whole. */
function findClipped({ insets, names }) {
  const CONTROLS = 'input, [role=button], [role=radio], [role=switch], [role=alert], [role=status]';
  const LISTS = '[role=list], [role=table], [role=rowgroup], [role=radiogroup]';
  const SLACK_PX = 1.5;

  const root = document.querySelector('[role=dialog]') ?? document.querySelector('[role=main]');
  const safeArea = {
    top: insets.top,
    left: insets.left,
    bottom: innerHeight - insets.bottom,
    right: innerWidth - insets.right,
  };
  const boxOf = (element) => element.getBoundingClientRect();
  const fitsAcross = (box, frame) =>
    box.left >= frame.left - SLACK_PX && box.right <= frame.right + SLACK_PX;
  const fits = (box, frame) =>
    fitsAcross(box, frame) &&
    box.top >= frame.top - SLACK_PX &&
    box.bottom <= frame.bottom + SLACK_PX;

  function framesAround(element) {
    const parent = element.parentElement;
    if (!parent) return [];
    const isFrame = getComputedStyle(parent).overflow !== 'visible';
    return [...(isFrame ? [parent] : []), ...framesAround(parent)];
  }

  // A list may be any length, so it scrolls by itself. The page around it must not have to.
  const isScrollingList = (frame) =>
    /auto|scroll/.test(getComputedStyle(frame).overflow) &&
    (frame.closest(LISTS) || frame.querySelector(LISTS)?.textContent === frame.textContent);

  function controlFault(control) {
    const shown = framesAround(control).find(isScrollingList) ?? control;
    const box = boxOf(shown);
    if (box.height < boxOf(control).height - SLACK_PX) return 'is in a list too low to show it';
    if (![safeArea, ...framesAround(shown).map(boxOf)].every((frame) => fits(box, frame))) {
      return 'is cut off';
    }
    return null;
  }

  // Word by word, since the space that ends a line may hang over the edge.
  const wordBoxes = (node) =>
    Array.from(node.data.matchAll(/\S+/g), ({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return boxOf(range);
    });

  function textFault(node) {
    const holder = node.parentElement.closest(':not(span, tspan)');
    if (boxOf(holder).width <= 1 || framesAround(node).some(isScrollingList)) return null;

    const isFrame = getComputedStyle(holder).overflow !== 'visible';
    const hasHiddenLine = holder.scrollHeight > holder.clientHeight * 1.3;
    if (isFrame && (holder.scrollWidth > holder.clientWidth + SLACK_PX || hasHiddenLine)) {
      return names.some((name) => holder.textContent.includes(name)) ? null : 'is shortened';
    }
    const frames = [holder.closest(CONTROLS), ...framesAround(holder)].filter(Boolean).map(boxOf);
    const isInside = (word) => [safeArea, ...frames].every((frame) => fitsAcross(word, frame));
    return wordBoxes(node).every(isInside) ? null : 'runs over its edge';
  }

  const faults = [];
  for (const control of root.querySelectorAll(CONTROLS)) {
    const fault = boxOf(control).height > 1 && controlFault(control);
    if (fault) faults.push(`"${control.ariaLabel ?? control.textContent}" ${fault}`);
  }
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const fault = texts.currentNode.data.trim() && textFault(texts.currentNode);
    if (fault) faults.push(`"${texts.currentNode.data}" ${fault}`);
  }
  return faults;
}

/** The app rearranges itself a few frames after a resize, so wait until nothing moves. */
async function untilLaidOut(page) {
  const readLayout = () =>
    page.evaluate(() =>
      JSON.stringify(
        [...document.querySelectorAll('[role], input')].map((each) => each.getBoundingClientRect()),
      ),
    );
  let [before, stillRounds] = [null, 0];
  for (let round = 0; round < 40 && stillRounds < 3; round += 1) {
    // Only a frame that is really drawn reports sizes, whatever the page's clock says.
    await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 }, caret: 'initial' });
    const layout = await readLayout();
    stillRounds = layout === before ? stillRounds + 1 : 0;
    before = layout;
  }
}

/**
 * What is clipped on the screen as it stands, at each size of tablet and with safe-area insets.
 * Only text that holds one of `names` may be shortened with an ellipsis.
 */
export async function listClipped(page, { names = [], onEachSize } = {}) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS });
  const sizeBefore = page.viewportSize();

  const faults = [];
  for (const size of Object.values(VIEWPORTS)) {
    const sizeName = `${size.width}x${size.height}`;
    await page.setViewportSize(size);
    await untilLaidOut(page);
    const found = await page.evaluate(findClipped, { insets: INSETS, names });
    faults.push(...found.map((fault) => `${sizeName}: ${fault}`));
    await onEachSize?.(sizeName);
  }
  await page.setViewportSize(sizeBefore);
  await untilLaidOut(page);
  return faults;
}

export const checkClipping = async (page, options) =>
  assert.deepEqual(await listClipped(page, options), []);
