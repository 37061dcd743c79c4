const IDLE_FRAME_COUNT = 5;

/**
 * react-native-web animates by writing inline styles on every frame, which
 * Playwright cannot fast-forward. This waits for consecutive frames without a
 * DOM change or a scroll event.
 */
export function waitForAnimations(page) {
  return page.evaluate(async idleFrameCount => {
    let remainingFrameCount = idleFrameCount;
    const resetCount = () => {
      remainingFrameCount = idleFrameCount;
    };
    const observer = new window.MutationObserver(resetCount);
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    document.addEventListener('scroll', resetCount, { capture: true });

    while (remainingFrameCount > 0) {
      remainingFrameCount -= 1;
      await new Promise(requestAnimationFrame);
    }

    observer.disconnect();
    document.removeEventListener('scroll', resetCount, { capture: true });
  }, IDLE_FRAME_COUNT);
}
