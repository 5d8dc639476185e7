import { lightColors } from '../../theme/colors';

import { html } from './html';

const { text, textSecondary, surface, border, tones } = lightColors;

const TONE_RULES = Object.entries(tones)
  .map(([tone, { color, tint }]) => `.${tone} { color: ${color}; background: ${tint}; }`)
  .join('\n');

// The printer adapter sets the page margin. WebKit ignores the page number's margin box.
export const PAGE_STYLES = html`<style>
  @page {
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font:
        10px Roboto,
        Arial,
        sans-serif;
      color: ${textSecondary};
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    font:
      13px/1.45 -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    color: ${text};
    background: ${surface};
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 24px;
    padding-bottom: 16px;
    border-bottom: 3px solid ${tones.primary.color};
  }
  h1 {
    font-size: 29px;
    line-height: 1.2;
    letter-spacing: -0.01em;
  }
  h2 {
    font-size: 14px;
    break-after: avoid;
  }
  ol,
  ul {
    list-style: none;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 8px;
    border-bottom: 1px solid ${border};
    text-align: left;
    vertical-align: top;
  }
  section {
    margin-top: 18px;
  }
  footer {
    margin-top: 22px;
    padding-top: 8px;
    border-top: 1px solid ${border};
    font-size: 10px;
    color: ${textSecondary};
    break-inside: avoid;
    break-before: avoid;
  }
  .titles {
    flex: 1 1 160px;
  }
  .subtitle {
    width: 100%;
    font-size: 15px;
  }
  .label,
  th {
    margin-bottom: 3px;
    font-size: 10px;
    font-weight: 600;
    letter-spacing: 0.05em;
    text-transform: uppercase;
    color: ${textSecondary};
    break-after: avoid;
  }
  .text {
    white-space: pre-wrap;
    unicode-bidi: plaintext;
  }
  .strong {
    font-weight: 600;
  }
  .secondary {
    color: ${textSecondary};
  }
  .fields {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: 14px 20px;
    break-inside: avoid;
  }
  .pill {
    display: inline-block;
    padding: 2px 10px;
    border-radius: 999px;
    font-size: 12px;
    font-weight: 600;
    white-space: nowrap;
  }
  .notice {
    padding: 10px 14px;
    border-radius: 8px;
  }
  .notice-content {
    color: ${text};
  }
  ${TONE_RULES} @media print {
    body::after {
      content: attr(data-watermark);
      position: fixed;
      top: 38%;
      width: 100%;
      font-size: 150px;
      font-weight: 700;
      text-align: center;
      text-transform: uppercase;
      opacity: 0.06;
      transform: rotate(-30deg);
    }
  }
  @media screen {
    main {
      max-width: 740px;
      margin: 0 auto;
      padding: 24px 20px;
    }
  }
  @media screen and (max-width: 520px) {
    .fields {
      grid-template-columns: repeat(2, 1fr);
    }
  }
</style>`;
