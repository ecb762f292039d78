import {Dimensions} from 'react-native';

const TEXT_SELECTOR =
  ':is(.fill, .notice, [aria-modal]) :is([dir=auto], [dir=auto] span, input, textarea)';

interface Fiber {
  memoizedProps: {allowFontScaling?: boolean} | null;
  return: Fiber | null;
}

/** react-native-web drops `allowFontScaling`, so it is read from React's tree. */
const isScalingDisabled = (element: Element): boolean => {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  while (fiber && fiber.memoizedProps?.allowFontScaling !== false) {
    fiber = fiber.return;
  }
  return Boolean(fiber);
};

/**
 * Simulates the system's text size, which react-native-web ignores: it scales
 * each text element and reports the scale as `fontScale`.
 */
export const installTextScale = (): ((scale: number) => void) => {
  let currentScale = 1;
  let overrides: Animation[] = [];

  const scaleLength = (length: string): string =>
    length.endsWith('px') ? `${parseFloat(length) * currentScale}px` : length;

  const rescaleText = (): void => {
    overrides.forEach(override => override.cancel());
    const elements =
      currentScale === 1 ? [] : [...document.querySelectorAll(TEXT_SELECTOR)];
    overrides = elements
      .filter(element => !isScalingDisabled(element))
      // Every size is read before the first write, because nested text inherits it.
      .map(element => {
        const {fontSize, lineHeight} = getComputedStyle(element);
        return {
          element,
          keyframe: {
            fontSize: scaleLength(fontSize),
            lineHeight: scaleLength(lineHeight),
          },
        };
      })
      // A finished animation overrides the inline style and leaves it to React.
      .map(({element, keyframe}) => element.animate(keyframe, {fill: 'both'}));
  };
  const observer = new MutationObserver(rescaleText);

  // Registered before any view's listener, which receives the same object.
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = currentScale;
  });

  return scale => {
    currentScale = scale;
    rescaleText();
    if (scale === 1) {
      observer.disconnect();
    } else {
      observer.observe(document.body, {
        attributeFilter: ['style'],
        childList: true,
        subtree: true,
      });
    }
    visualViewport?.dispatchEvent(new Event('resize'));
  };
};
