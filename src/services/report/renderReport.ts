import type { OverallResult } from '../../domain/inspection';
import { formatDate, joinParts } from '../../i18n/format';
import { formatAddress, getInspectionName, getRegistrationLabel } from '../../i18n/names';
import { t } from '../../i18n/translate';
import { RESULT_TONES } from '../../theme/resultTones';

import { renderChecklist, renderFailedItems } from './checklistSection';
import { renderClosing } from './closingSection';
import { html, type Html, type HtmlValue } from './html';
import { renderField, renderHeader, renderNotice, renderPage, renderText } from './page';
import type { ReportContent } from './reportContent';
import { REPORT_STYLES } from './reportStyles';

function describeLocation({ inspection, property, unitLabel }: ReportContent): string {
  const area = inspection.isCommonAreaOnly ? t('labels.commonAreas') : null;
  // A property is often named after the first line of its address.
  const name = property.name === property.addressLine1 ? null : property.name;
  return joinParts([unitLabel ?? area, name, formatAddress(property)], ', ');
}

function renderOverallResult(result: OverallResult | null): Html {
  return html`<div class="overall-result ${RESULT_TONES[result ?? 'unanswered']}">
    <p class="label">${t('labels.field.overallResult')}</p>
    <p>${result === null ? t('report.notRecorded') : t(`labels.overallResult.${result}`)}</p>
  </div>`;
}

function renderStatusNotice({ inspection, property, renewedDate }: ReportContent): HtmlValue {
  if (renewedDate !== null) {
    const date = formatDate(renewedDate, property.region, 'long');
    const message = t('report.renewedNotice', { date });
    return renderNotice(t('labels.status.superseded'), message, 'neutral');
  }
  if (inspection.archivedAt === null) return null;
  const date = formatDate(inspection.archivedAt, property.region, 'long');
  return renderNotice(t('labels.status.archived'), t('report.archivedNotice', { date }), 'neutral');
}

function renderDetail(label: string, value: string | null): Html {
  const placeholder = html`<p class="secondary">${t('report.notRecorded')}</p>`;
  return renderField(label, value === null ? placeholder : renderText(value));
}

function renderDetails({ inspection, property: { region } }: ReportContent): Html {
  const { inspectionDate, expiryDate } = inspection;
  const details = [
    renderDetail(t('labels.field.inspectionDate'), formatDate(inspectionDate, region, 'long')),
    renderDetail(
      t('labels.field.expiryDate'),
      expiryDate && formatDate(expiryDate, region, 'long'),
    ),
    renderDetail(t('labels.field.certificateRef'), inspection.certificateRef),
    renderDetail(t('labels.field.inspector'), inspection.inspectorName),
    renderDetail(t('labels.field.company'), inspection.inspectorCompany),
    renderDetail(getRegistrationLabel(inspection.type, region), inspection.inspectorRegNo),
  ];
  return html`<section class="fields details">${details}</section>`;
}

export function renderReport(content: ReportContent): Html {
  const { inspection, property } = content;
  const name = getInspectionName(inspection, property.region);
  const location = describeLocation(content);
  const date = formatDate(inspection.inspectionDate, property.region, 'long');
  const identification = joinParts([name, location, date]);
  const isDraft = inspection.state === 'draft';

  return renderPage({
    title: identification,
    region: property.region,
    styles: REPORT_STYLES,
    watermark: isDraft ? t('labels.status.draft') : undefined,
    body: [
      renderHeader({
        overline: t('report.title'),
        title: name,
        subtitle: location,
        aside: renderOverallResult(inspection.overallResult),
      }),
      isDraft && renderNotice(t('labels.status.draft'), t('report.draftNotice'), 'primary'),
      renderStatusNotice(content),
      renderDetails(content),
      renderFailedItems(content.items),
      renderChecklist(content),
      renderClosing(content, identification),
    ],
  });
}
