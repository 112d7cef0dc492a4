/** Emulates the system text size for every style that the page has used so far. */
export function scaleText(page, textScale) {
  return page.evaluate(scale => {
    window.scaledRules ??= new WeakSet();
    const { cssRules } = document.getElementById(
      'react-native-stylesheet',
    ).sheet;
    for (const rule of cssRules) {
      if (!window.scaledRules.has(rule)) {
        window.scaledRules.add(rule);
        for (const property of ['fontSize', 'lineHeight']) {
          if (rule.style?.[property].endsWith('px')) {
            rule.style[property] = `${
              parseFloat(rule.style[property]) * scale
            }px`;
          }
        }
      }
    }
  }, textScale);
}

/**
 * Describes each layout defect of the dialog or screen in front. A text may end
 * in an ellipsis only when it contains one of `userTexts`.
 */
export function findLayoutDefects(page, userTexts) {
  return page.evaluate(truncatableTexts => {
    const MIN_TARGET_SIZE = 48;
    const TOLERANCE = 1.5;
    // A space at the end of a line may hang outside its box.
    const MAX_SPACE_WIDTH = 12;
    const CONTROL_SELECTOR =
      'button, input, textarea, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]';
    const root =
      [...document.querySelectorAll('[role=dialog]')].at(-1) ??
      document.getElementById('app');

    function findControlDefect(element) {
      const { width, height } = element.getBoundingClientRect();
      if (!(element.ariaLabel || /\p{L}/u.test(element.textContent))) {
        return 'no accessible name';
      }
      return (
        Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE &&
        `target of ${Math.round(width)}×${Math.round(height)}`
      );
    }

    function getLineRectangles(node, start, end) {
      const range = document.createRange();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()];
    }

    function findTextDefect(node) {
      const { data: text, parentElement: element } = node;
      if (/^[a-z]\w+(\.\w+)+$|\{\{|undefined|NaN/.test(text)) {
        return 'untranslated';
      }
      if (truncatableTexts.some(userText => text.includes(userText))) {
        return false;
      }
      const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
      if (
        element.scrollWidth > element.clientWidth + TOLERANCE ||
        element.scrollHeight > element.clientHeight + lineHeight / 2
      ) {
        return 'truncated';
      }
      const frame = (
        element.closest(CONTROL_SELECTOR) ?? root
      ).getBoundingClientRect();
      const isOverflowing = getLineRectangles(
        node,
        0,
        text.trimEnd().length,
      ).some(
        ({ left, right, width }) =>
          width > MAX_SPACE_WIDTH && (left < frame.left || right > frame.right),
      );
      const hasSplitWord = [...text.matchAll(/[A-Za-z]+|[\d.,]+/g)].some(
        ({ 0: word, index }) =>
          getLineRectangles(node, index, index + word.length).length > 1,
      );
      return (isOverflowing && 'overflow') || (hasSplitWord && 'split word');
    }

    const defects = new Set();
    const addDefect = (defect, name) =>
      defect && defects.add(`${defect}: ${name}`);
    for (const element of root.querySelectorAll('*')) {
      const isExcluded =
        !element.checkVisibility() ||
        element.closest('[aria-hidden=true], [data-testid=map], svg');
      if (isExcluded) {
        continue;
      }
      if (element.matches(CONTROL_SELECTOR)) {
        const name = element.ariaLabel || element.textContent;
        addDefect(findControlDefect(element), name || element.tagName);
      }
      for (const node of element.childNodes) {
        if (node.nodeType === Node.TEXT_NODE && node.data.trim()) {
          addDefect(findTextDefect(node), node.data);
        }
      }
    }
    return [...defects];
  }, userTexts);
}
