import { Dimensions } from 'react-native';

import { getMaxFontScale, type TextVariant, typography } from '@/theme';

function getScaledLength(property: 'fontSize' | 'lineHeight', length: number, scale: number) {
  const variant = (Object.keys(typography) as TextVariant[]).find(
    (name) => typography[name][property] === length,
  );
  return length * Math.min(scale, variant ? getMaxFontScale(variant) : scale);
}

/** Browsers have no system text size, so this rescales the rules that react-native-web emits. */
export function simulateFontScale(scale: number): void {
  if (scale === 1) {
    return;
  }
  Object.assign(Dimensions.get('window'), { fontScale: scale });
  const scaledRules = new WeakSet<CSSRule>();
  new MutationObserver(() => {
    const { sheet } = document.getElementById('react-native-stylesheet') as HTMLStyleElement;
    for (const rule of sheet?.cssRules ?? []) {
      if (!(rule instanceof CSSStyleRule) || scaledRules.has(rule)) {
        continue;
      }
      scaledRules.add(rule);
      for (const property of ['fontSize', 'lineHeight'] as const) {
        if (rule.style[property].endsWith('px')) {
          const length = parseFloat(rule.style[property]);
          rule.style[property] = `${getScaledLength(property, length, scale)}px`;
        }
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
