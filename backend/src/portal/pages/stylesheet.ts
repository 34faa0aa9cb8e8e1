import componentRules from './components.css';
import baseRules from './base.css';
import shopRules from './shop.css';

const FONT_FACES = [
  ['Outfit', 400],
  ['Outfit', 600],
  ['Tajawal', 400],
  ['Tajawal', 700],
] as const;

/** The page's only style element. The content security policy admits it by its hash. */
export function createStylesheet(rootPath: string): string {
  const fontRules = FONT_FACES.map(
    ([family, weight]) =>
      `@font-face{font-family:${family};font-weight:${weight};font-display:swap;src:url(${rootPath}/_fonts/${family.toLowerCase()}-${weight}.ttf)}`,
  );
  return [...fontRules, baseRules, componentRules, shopRules].join('');
}
