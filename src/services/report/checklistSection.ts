import type { ChecklistItem, ItemResult } from '../../domain/checklistItem';
import { groupBy } from '../../domain/collections';
import { MAX_PHOTO_WIDTH, type Photo } from '../../domain/photo';
import { formatDate, formatList, joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { RESULT_TONES } from '../../theme/resultTones';

import { createJpegDataUri, html, type Html, type HtmlValue } from './html';
import { renderNotice, renderPill, renderText } from './page';
import type { ReportContent } from './reportContent';

// These limits keep the summary on the first page. The checklist has every item in full.
const MAX_SUMMARIZED_ITEMS = 6;
const MAX_SUMMARIZED_NOTE_LENGTH = 160;

// An item with a longer note continues on the next page, instead of leaving a page mostly empty.
const MAX_UNBROKEN_NOTE_LENGTH = 1000;

// In CSS pixels. Photos share one height, so portrait and landscape ones line up.
const PHOTO_HEIGHT = 150;
const MIN_FIGURE_WIDTH = 112;

interface NumberedItem extends ChecklistItem {
  number: number;
}

function renderResultPill(result: ItemResult | 'unanswered'): Html {
  return renderPill(t(`labels.itemResult.${result}`), RESULT_TONES[result]);
}

// Rendered once, because the translation takes longer than the rest of an item.
const RESULT_PILLS = {
  pass: renderResultPill('pass'),
  fail: renderResultPill('fail'),
  na: renderResultPill('na'),
  unanswered: renderResultPill('unanswered'),
};

function numberItems(items: readonly ChecklistItem[]): NumberedItem[] {
  return items.map((item, itemIndex) => ({ ...item, number: itemIndex + 1 }));
}

function renderFailedItem({ number, text, note }: NumberedItem): Html {
  const shortNote = note !== null && note.length <= MAX_SUMMARIZED_NOTE_LENGTH ? note : null;
  return html`<li>${number}. <bdi>${joinParts([text, shortNote], ': ')}</bdi></li>`;
}

export function renderFailedItems(items: readonly ChecklistItem[]): HtmlValue {
  const failedItems = numberItems(items).filter((item) => item.result === 'fail');
  if (failedItems.length === 0) return null;

  const otherNumbers = failedItems.slice(MAX_SUMMARIZED_ITEMS).map(({ number }) => String(number));
  const otherItems = t('report.moreFailedItems', {
    count: otherNumbers.length,
    numbers: formatList(otherNumbers),
  });
  const summary = html`<ol>
      ${failedItems.slice(0, MAX_SUMMARIZED_ITEMS).map(renderFailedItem)}
    </ol>
    ${otherNumbers.length > 0 && renderText(otherItems)}`;
  return renderNotice(t('report.failedItems', { count: failedItems.length }), summary, 'danger');
}

function renderPhoto(photo: Photo, number: string, content: ReportContent): Html {
  const base64 = content.base64ByPhotoId.get(photo.id);
  const name = t('report.checklist.photo', { number });
  const takenAt = formatDate(photo.takenAt, content.property.region, 'withTime');
  const scaledWidth = Math.round((PHOTO_HEIGHT * photo.width) / photo.height);
  const width = Math.min(MAX_PHOTO_WIDTH, Math.max(MIN_FIGURE_WIDTH, scaledWidth));
  const image =
    base64 === undefined
      ? html`<p class="photo-placeholder neutral">${t('report.checklist.photoMissing')}</p>`
      : html`<img alt="${name}" src="${createJpegDataUri(base64)}" />`;
  return html`<figure style="width: ${width}px">
    <div style="height: ${PHOTO_HEIGHT}px">${image}</div>
    <figcaption><span class="strong">${name}</span> <time>${takenAt}</time></figcaption>
  </figure>`;
}

function renderItem(item: NumberedItem, photos: readonly Photo[], content: ReportContent): Html {
  const figures = photos.map((photo, photoIndex) =>
    renderPhoto(photo, `${item.number}.${photoIndex + 1}`, content),
  );
  const isLong = item.note !== null && item.note.length > MAX_UNBROKEN_NOTE_LENGTH;
  return html`<li class="item ${isLong && 'long'}">
    <div class="item-columns">
      <p>${item.number}</p>
      <div>
        ${renderText(item.text)}
        ${item.note !== null && html`<div class="secondary">${renderText(item.note)}</div>`}
      </div>
      <p>${RESULT_PILLS[item.result ?? 'unanswered']}</p>
    </div>
    ${figures.length > 0 && html`<div class="photos">${figures}</div>`}
  </li>`;
}

/** A list laid out as a table, because WebKit splits real table rows between pages. */
export function renderChecklist(content: ReportContent): Html {
  if (content.items.length === 0) {
    return html`<section class="secondary">${t('report.checklist.empty')}</section>`;
  }
  const photosByItemId = groupBy(content.photos, (photo) => photo.itemId);
  const rows = numberItems(content.items).map((item) =>
    renderItem(item, photosByItemId.get(item.id) ?? [], content),
  );
  return html`<section>
    <div class="item item-columns label">
      <p>${t('report.checklist.number')}</p>
      <p>${t('report.checklist.check')}</p>
      <p>${t('report.checklist.result')}</p>
    </div>
    <ol>
      ${rows}
    </ol>
  </section>`;
}
