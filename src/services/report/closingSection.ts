import type { Landlord } from '../../domain/landlord';
import { getRepairDate } from '../../domain/repair';
import type { Signature } from '../../domain/signature';
import {
  createSignaturePath,
  getSignatureViewBox,
  SIGNATURE_STROKE_WIDTH,
} from '../../domain/signaturePath';
import { formatDate, formatFileSize, joinParts } from '../../i18n/format';
import { t } from '../../i18n/translate';

import { html, type Html, type HtmlValue } from './html';
import { renderField, renderText } from './page';
import type { ReportContent } from './reportContent';

function renderNotes(notes: string | null): HtmlValue {
  if (notes === null) return null;
  return html`<section>${renderField(t('labels.field.notes'), renderText(notes))}</section>`;
}

function renderLandlord({ name, address, phone, email }: Landlord): HtmlValue {
  const lines = joinParts([name, address, phone, email], '\n');
  return lines !== '' && renderField(t('report.landlord'), renderText(lines));
}

function renderSignatureImage(signature: Signature): Html {
  return html`<svg
    role="img"
    aria-label="${t('report.signature.title')}"
    viewBox="${getSignatureViewBox(signature)}"
    preserveAspectRatio="xMinYMax meet"
  >
    <path d="${createSignaturePath(signature.strokes)}" stroke-width="${SIGNATURE_STROKE_WIDTH}" />
  </svg>`;
}

function renderSignature({ inspection, property: { region } }: ReportContent): Html {
  const { signature, inspectorName, editedAfterSigningAt } = inspection;
  if (signature === null) {
    return html`<p class="signature-line unsigned">${t('report.signature.notSigned')}</p>`;
  }
  const signedDate = formatDate(signature.signedAt, region, 'withTime');
  const editedDate = editedAfterSigningAt && formatDate(editedAfterSigningAt, region, 'withTime');
  return html`<div class="signature-line">${renderSignatureImage(signature)}</div>
    ${inspectorName !== null && renderText(inspectorName)}
    <p class="secondary">${t('report.signature.signed', { date: signedDate })}</p>
    ${
      editedDate !== null &&
      html`<p class="edited warning">${t('report.signature.edited', { date: editedDate })}</p>`
    }`;
}

/** What the landlord can add to a signed record without marking it as edited. */
function renderAdditions({ inspection, property, attachments }: ReportContent): HtmlValue {
  const { signature } = inspection;
  const remediatedDate = getRepairDate(inspection);
  if (remediatedDate === null && attachments.length === 0) return null;

  const repairDate = remediatedDate && formatDate(remediatedDate, property.region, 'long');
  const attachmentLines = attachments.map(({ displayName, byteCount }) =>
    renderText(joinParts([displayName, formatFileSize(byteCount)])),
  );
  return html`<section class="additions">
    <h2>${t('report.additions.title')}</h2>
    ${signature !== null && html`<p class="secondary">${t('report.additions.hint')}</p>`}
    ${repairDate !== null && renderField(t('report.additions.repair'), renderText(repairDate))}
    ${attachments.length > 0 && renderField(t('report.additions.attachments'), attachmentLines)}
  </section>`;
}

function renderFooter(
  { inspection: { type }, property, today }: ReportContent,
  identification: string,
): Html {
  const sentences = [
    t('report.footer.purpose'),
    type === 'gas' || type === 'eicr' ? t('report.footer.disclaimer') : null,
    t('report.footer.madeWith', { date: formatDate(today, property.region, 'long') }),
  ];
  return html`<footer>
    <p class="strong">${identification}</p>
    <p>${joinParts(sentences, ' ')}</p>
  </footer>`;
}

/** Everything after the checklist. `identification` ties a signature on a later page to its record. */
export function renderClosing(content: ReportContent, identification: string): Html {
  return html`${renderNotes(content.inspection.notes)}
    <section class="fields sign-off">
      ${renderField(t('report.signature.title'), renderSignature(content))}
      ${renderLandlord(content.landlord)}
    </section>
    ${renderAdditions(content)} ${renderFooter(content, identification)}`;
}
