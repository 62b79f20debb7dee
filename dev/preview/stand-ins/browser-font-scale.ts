import { Dimensions } from 'react-native';

/**
 * Reports the page's `text-size-adjust` as `fontScale`, which react-native-web fixes at 1.
 * A new value takes effect at the next resize event.
 */
export function trackFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    const percentage = document.documentElement.style.getPropertyValue('text-size-adjust') || '100%';
    window.fontScale = parseFloat(percentage) / 100;
  });
}
