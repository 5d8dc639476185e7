import { useNavigation } from '@react-navigation/native';

import type { ShareSheet } from '../device/sharing';
import { getToday } from '../domain/dates';
import { formatUnitLabels } from '../i18n/describeTenantCopies';
import { formatList, joinParts } from '../i18n/format';
import { t } from '../i18n/translate';
import { type Dialogs, useDialogs } from '../providers/dialogsContext';
import { useServices } from '../providers/servicesContext';
import { logDeliveries } from '../services/deliveries';
import {
  createMailDraft,
  prepareReportMail,
  type ReportMail,
  type ReportMailRequest,
} from '../services/report/reportMail';

import { useWrite } from './useWrite';

async function confirmMissingFiles(dialogs: Dialogs, mail: ReportMail): Promise<boolean> {
  const count = mail.missingFileNames.length;
  if (count === 0) return true;
  return dialogs.confirm({
    title: t('report.missingFiles.title', { count }),
    message: t('report.missingFiles.message', { count, names: formatList(mail.missingFileNames) }),
    confirmLabel: t('report.missingFiles.confirm', { count }),
  });
}

/** The share sheet takes one file at a time. Returns false when the user declines the first. */
async function shareFiles(
  dialogs: Dialogs,
  shareSheet: ShareSheet,
  { files, recipients }: ReportMail,
): Promise<boolean> {
  const emails = formatList(recipients.emails);
  const notice = {
    title: t('report.shareFallback.title'),
    message: recipients.isBcc
      ? t('report.shareFallback.bccMessage', { emails })
      : t('report.shareFallback.message', { emails }),
  };
  for (const [fileIndex, file] of files.entries()) {
    const nextFileQuestion = {
      title: t('report.shareFallback.nextTitle', { number: fileIndex + 1, total: files.length }),
      message: file.name,
      cancelLabel: t('report.shareFallback.skip'),
    };
    const question = fileIndex === 0 ? notice : nextFileQuestion;
    if (!(await dialogs.confirm({ ...question, confirmLabel: t('common.share') }))) {
      return fileIndex > 0;
    }
    await shareSheet.shareFile(file);
  }
  return true;
}

function confirmSent(dialogs: Dialogs, { recipients }: ReportMail): Promise<boolean> {
  const { reachableUnits, unitsWithoutEmail } = recipients;
  const count = unitsWithoutEmail.length;
  const sentences = [
    t('report.sentQuestion.message', { units: formatUnitLabels(reachableUnits) }),
    count > 0
      ? t('report.email.unitsWithoutEmail', { count, units: formatUnitLabels(unitsWithoutEmail) })
      : null,
  ];
  return dialogs.confirm({
    title: t('report.sentQuestion.title'),
    message: joinParts(sentences, ' '),
    confirmLabel: t('report.sentQuestion.yes'),
    cancelLabel: t('report.sentQuestion.no'),
  });
}

/**
 * Returns a function, for `useAction`, that composes one mail with the reports and attachments,
 * asks whether it was sent, and logs the deliveries on Yes. One of the units must have an address.
 */
export function useEmailReports(): (request: ReportMailRequest) => Promise<void> {
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const writeDeliveries = useWrite(logDeliveries);

  /** Returns false when the mail was certainly not sent. */
  async function presentMail(mail: ReportMail): Promise<boolean> {
    const { mailComposer, shareSheet } = services.device;
    const outcome = await mailComposer.composeMail(createMailDraft(mail));
    return outcome === 'unavailable' ? shareFiles(dialogs, shareSheet, mail) : outcome === 'closed';
  }

  return async function emailReports(request) {
    const mail = await prepareReportMail(services, request);
    // Printing takes seconds, in which the user may have left the screen.
    if (!navigation.isFocused()) return;
    if (!(await confirmMissingFiles(dialogs, mail))) return;
    if (!(await presentMail(mail))) return;

    // A draft is not the copy that the tenant is owed, so it is never logged.
    const inspectionIds = mail.completeInspectionIds;
    if (inspectionIds.length === 0 || !(await confirmSent(dialogs, mail))) return;

    const units = mail.recipients.reachableUnits;
    await writeDeliveries({ inspectionIds, units, deliveredDate: getToday(), method: 'email' });
    dialogs.showSuccess(t('deliveries.recorded', { count: inspectionIds.length * units.length }));
  };
}
