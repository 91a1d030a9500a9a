import { Dimensions } from 'react-native';

import { getDeviceSettings, subscribeToDeviceSettings } from './deviceSettings';

// react-native-web gives `dir` to each outermost Text. Nested text and inputs are found through their tag.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

function isContainerFiber({ stateNode }) {
  return stateNode instanceof Element && !stateNode.matches(TEXT_SELECTOR);
}

/** react-native-web drops the two font scaling props, so they are read from the components that render element. */
function getMaxFontScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  for (let fiber = element[fiberKey]; fiber && !isContainerFiber(fiber); fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Sets the custom properties that the `[data-font-scaled]` rule of phone.html applies. */
function scaleTextElements(fontScale) {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  for (const element of elements) {
    element.removeAttribute('data-font-scaled');
  }
  if (fontScale === 1) {
    return;
  }
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, factor: Math.min(fontScale, getMaxFontScale(element)) };
  });
  for (const { element, fontSize, lineHeight, factor } of measurements) {
    element.style.setProperty('--font-size', `calc(${fontSize} * ${factor})`);
    element.style.setProperty('--line-height', lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${factor})`);
    element.setAttribute('data-font-scaled', '');
  }
}

/**
 * Simulates the system's text size, from the device setting `fontScale`: text grows, and useWindowDimensions reports
 * the factor. Call it before the first render, so that its Dimensions listener precedes those of the components.
 */
export function startFakeFontScale() {
  const textObserver = new MutationObserver(() => scaleTextElements(getDeviceSettings().fontScale));

  function applyFontScale({ fontScale }) {
    // react-native-web builds new dimensions on each resize event.
    window.visualViewport.dispatchEvent(new Event('resize'));
    scaleTextElements(fontScale);
    if (fontScale === 1) {
      textObserver.disconnect();
    } else {
      textObserver.observe(document.body, { childList: true, subtree: true });
    }
  }

  // The first call initializes the dimensions, and would otherwise overwrite the listener's fontScale.
  Dimensions.get('window');
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = getDeviceSettings().fontScale;
  });
  applyFontScale(getDeviceSettings());
  subscribeToDeviceSettings(['fontScale'], applyFontScale);
}
