import { lightColors } from '../../theme/colors';

import { html } from './html';

const { border, textSecondary, signatureInk } = lightColors;

export const REPORT_STYLES = html`<style>
  .overall-result {
    flex: none;
    padding: 10px 16px;
    border-radius: 8px;
    font-size: 17px;
    font-weight: 600;
  }
  .overall-result .label {
    margin: 0;
    color: inherit;
  }
  .details .text {
    font-weight: 600;
  }
  .item {
    margin: 0;
    padding: 6px 0 6px 8px;
    border-bottom: 1px solid ${border};
    break-inside: avoid;
  }
  .item.long {
    break-inside: auto;
  }
  .item-columns {
    display: grid;
    grid-template-columns: 24px 1fr auto;
    gap: 8px;
    align-items: baseline;
  }
  .item-columns > :last-child {
    min-width: 56px;
  }
  .photos {
    margin-left: 32px;
  }
  figure {
    display: inline-block;
    max-width: calc(100% - 8px);
    margin: 6px 8px 2px 0;
    vertical-align: top;
    break-inside: avoid;
  }
  figure img {
    display: block;
    max-width: 100%;
    height: 100%;
    border-radius: 6px;
    object-fit: contain;
  }
  figcaption {
    margin-top: 3px;
    font-size: 10px;
    color: ${textSecondary};
  }
  figcaption span {
    margin-right: 4px;
  }
  time {
    white-space: nowrap;
  }
  .photo-placeholder {
    display: flex;
    align-items: center;
    justify-content: center;
    height: 100%;
    padding: 8px;
    border: 1px dashed ${border};
    border-radius: 6px;
    text-align: center;
  }
  .sign-off {
    grid-template-columns: repeat(auto-fill, minmax(260px, 1fr));
    column-gap: 40px;
  }
  .signature-line {
    margin-bottom: 6px;
    border-bottom: 1px solid ${border};
  }
  .signature-line svg {
    display: block;
    width: 100%;
    height: 80px;
    fill: none;
    stroke: ${signatureInk};
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .unsigned {
    padding: 24px 0 6px;
    font-weight: 600;
  }
  .edited {
    margin-top: 6px;
    padding: 4px 10px;
    border-radius: 6px;
    font-weight: 600;
  }
  .additions {
    padding: 10px 14px;
    border: 1px solid ${border};
    border-radius: 8px;
    break-inside: avoid;
  }
  .additions .field {
    margin-top: 8px;
  }
  @media screen and (max-width: 520px) {
    .overall-result {
      order: 1;
      width: 100%;
      margin-top: 6px;
    }
  }
</style>`;
