import { lightTheme } from '@/ui/theme/tokens';

import { Html } from './html';

const { colors, severity } = lightTheme;

const SEVERITY_RULES = severity.levels
  .map(
    ({ stripe, fill, text }, level) => `
      .severity-${level} { border-color: ${stripe}; background: ${fill}; color: ${text}; }
      .segment.severity-${level} { background: ${stripe}; }`,
  )
  .join('');

const RULES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body {
    font: 8.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    font-variant-ligatures: none;
    color: ${colors.text};
    overflow-wrap: break-word;
  }

  .masthead { display: flex; justify-content: space-between; color: ${colors.primary}; }
  .masthead, dt, thead th { font-size: 7pt; font-weight: 700; text-transform: uppercase; }
  h1 { padding: 2pt 0 6pt; border-bottom: 1.5pt solid ${colors.primary}; font-size: 20pt; line-height: 1.2; }
  dl { display: flex; flex-wrap: wrap; }
  dl > div { width: 25%; padding: 7pt 8pt 0 0; }
  dt, .secondary { color: ${colors.textSecondary}; }
  dd { font-size: 9pt; }
  .secondary { font-size: 7.5pt; }
  .warning { margin-top: 9pt; padding: 5pt 8pt; border: 1pt dashed; border-radius: 3pt; font-weight: 700; }
  section > header { margin: 18pt 0 5pt; page-break-inside: avoid; page-break-after: avoid; }
  h2 { font-size: 12pt; color: ${colors.primary}; }
  footer { margin-top: 16pt; page-break-inside: avoid; }

  table { width: 100%; border-spacing: 0; table-layout: fixed; }
  tbody, .unbroken { page-break-inside: avoid; }
  .unbroken + .unbroken { margin-top: 8pt; }
  th, td { padding: 4pt 5pt; text-align: left; vertical-align: top; }
  thead th { border-bottom: 0.75pt solid ${colors.primary}; background: ${colors.primarySubtle}; vertical-align: bottom; }
  tbody > tr:last-child > td { border-bottom: 0.5pt solid ${severity.unknown.stripe}; }
  .unbroken td { padding: 2.5pt 5pt; }
  .numeric { text-align: right; }
  .notes > td { padding-top: 0; }
  .note { padding: 1pt 0 1pt 6pt; border-left: 1.5pt solid ${severity.unknown.stripe}; }
  .note + .note { margin-top: 3pt; }
  .score { margin-bottom: 1.5pt; }
  .free-text { white-space: pre-wrap; unicode-bidi: isolate; }
  .struck { color: ${colors.textSecondary}; text-decoration: line-through; }
  .tag { display: inline-block; padding: 0 3pt; border: 0.75pt dashed; font-size: 7pt; font-weight: 700; }
  .badge, .bar { border: 0.75pt solid ${severity.unknown.stripe}; border-radius: 2.5pt; font-weight: 700; }
  .badge { padding: 0 3pt; white-space: nowrap; }

  .track { position: relative; z-index: 0; height: 12pt; margin-right: 12pt; }
  .tick, .gridline, .bar { position: absolute; top: 0; bottom: 0; white-space: nowrap; }
  .tick { transform: translateX(-50%); line-height: 14pt; text-transform: none; }
  .gridline { top: -2.5pt; bottom: -2.5pt; border-left: 0.5pt solid ${colors.border}; }
  .bar { background: ${colors.primarySubtle}; font-size: 7.5pt; line-height: 10.5pt; text-align: center; }
  .partial { border-style: dashed; }
  .stacked-bar { display: flex; height: 7pt; margin-top: 2.5pt; background: ${severity.unknown.fill}; }
  .segment { background: ${severity.unknown.stripe}; }
  .segment + .segment { border-left: 0.75pt solid ${colors.surface}; }
  .swatch { display: inline-block; width: 7pt; height: 7pt; margin-right: 3pt; }
  .legend-item { margin-right: 10pt; }
  ${SEVERITY_RULES}`;

/** Escapes everything but letters and digits, so that `text` can end neither the string nor the style element. */
function toCssString(text: string): string {
  return `"${text.replace(/[^A-Za-z0-9]/gu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;
}

/** The margin equals the one that expo-documents.ts passes to iOS, whose WebKit prints no margin boxes. */
export function renderStyles(pageFooter: string): Html {
  const footerStyle = `font: 7pt Roboto, Helvetica, Arial, sans-serif; color: ${colors.textSecondary};`;
  return new Html(`<style>
    @page {
      margin: 40pt;
      @bottom-left { content: ${toCssString(pageFooter)}; ${footerStyle} }
      @bottom-right { content: "Page " counter(page) " of " counter(pages); white-space: nowrap; ${footerStyle} }
    }
    ${RULES}
  </style>`);
}
