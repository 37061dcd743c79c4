import AxeBuilder from '@axe-core/playwright';

const MIN_TARGET_SIZE = 48;
const TARGET_SELECTOR =
  'input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const WEB_ONLY_RULES = [
  // react-native-web renders ScrollView as a plain div; a phone scrolls it itself.
  'scrollable-region-focusable',
];

// Each audit resolves to one description per fault.

/** WCAG 2.1 A and AA, which cover contrast, accessible names and ARIA validity. */
export async function findWcagViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(WEB_ONLY_RULES)
    // Legacy mode skips the second page that only cross-origin frames need.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

function measureVisibleElements(locator) {
  return locator.filter({ visible: true }).evaluateAll(elements =>
    elements.map(element => {
      const { left, right } = element.getBoundingClientRect();
      return {
        name: element.ariaLabel ?? element.textContent,
        left: Math.round(left),
        right: Math.round(right),
        width: element.offsetWidth,
        height: element.offsetHeight,
      };
    }),
  );
}

export async function findSmallTargets(page) {
  const boxes = await measureVisibleElements(page.locator(TARGET_SELECTOR));
  return boxes
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `"${name}" is ${width}×${height}`);
}

/**
 * Finds the texts and targets that cross the left or right edge of the window.
 * The root clips its content, so the document's scroll width reveals nothing.
 */
export async function findHorizontalOverflow(page) {
  const boxes = await measureVisibleElements(
    page.locator(TARGET_SELECTOR).or(page.getByText(/\S/)),
  );
  return boxes
    .filter(({ left, right }) => left < 0 || right > page.viewportSize().width)
    .map(({ name, left, right }) => `"${name}" spans x=${left} to x=${right}`);
}
