import type { InspectionEntry } from '../../domain/portfolio';
import { getLinkKind, listLinkCandidates } from '../../domain/renewalChain';
import { useRenewalLinks } from '../../hooks/useRenewalLinks';
import { t } from '../../i18n/translate';
import { useDialogs } from '../../providers/dialogsContext';

import { RenewalLinkQuestion } from './RenewalLinkQuestion';

/**
 * Returns a function to call after completing an inspection. If the inspection is unlinked and a
 * current record has the same subject, it asks whether the two belong to one chain.
 */
export function useOfferRenewalLink(): (inspectionId: string) => Promise<void> {
  const dialogs = useDialogs();
  const { readCurrentPortfolio, link } = useRenewalLinks();

  return async function offerRenewalLink(inspectionId) {
    const portfolio = await readCurrentPortfolio();
    const inspection = portfolio.inspectionsById.get(inspectionId);
    if (!inspection) return;

    const candidates = listLinkCandidates(portfolio, inspection);
    const [defaultCandidate] = candidates;
    if (!defaultCandidate) return;

    const candidate = await dialogs.openSheet<InspectionEntry>({
      title: t(`renewal.link.${getLinkKind(inspection, defaultCandidate)}.title`),
      renderContent: (close) => (
        <RenewalLinkQuestion
          inspection={inspection}
          candidates={candidates}
          defaultCandidate={defaultCandidate}
          onAnswer={close}
        />
      ),
    });
    if (!candidate) return;

    await link({ inspectionId, chainMemberId: candidate.id });
    dialogs.showSuccess(t(`renewal.link.${getLinkKind(inspection, candidate)}.done`));
  };
}
