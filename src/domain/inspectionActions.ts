// Which actions Inspection Detail offers for a record.
import { isDue } from './inspectionFilters';
import type { InspectionEntry, Portfolio } from './portfolio';
import { canRenew, listHistory, listLinkCandidates } from './renewalChain';
import { getRepairDate } from './repair';

type PrimaryAction = 'continue' | 'renew' | 'recordRepair' | 'email';

export type MenuAction =
  | 'reopen'
  | 'recordRepair'
  | 'removeRepair'
  | 'link'
  | 'unlink'
  | 'archive'
  | 'unarchive'
  | 'delete';

export function getPrimaryAction(inspection: InspectionEntry): PrimaryAction {
  const { status } = inspection;
  if (status === 'draft') return 'continue';
  if (canRenew(inspection) && isDue(inspection)) return 'renew';
  return status === 'failed' ? 'recordRepair' : 'email';
}

export function listMenuActions(inspection: InspectionEntry, portfolio: Portfolio): MenuAction[] {
  const actions: MenuAction[] = [];
  if (inspection.state === 'complete') actions.push('reopen');
  if (inspection.status === 'failed') actions.push('recordRepair');
  if (getRepairDate(inspection) !== null) actions.push('removeRepair');
  if (listLinkCandidates(portfolio, inspection).length > 0) actions.push('link');
  if (listHistory(portfolio, inspection).length > 1) actions.push('unlink');
  if (inspection.isCurrent) actions.push('archive');
  if (inspection.archivedAt !== null) actions.push('unarchive');
  return [...actions, 'delete'];
}
