import { getTenantEmails, type Unit } from './unit';

export interface MailRecipients {
  reachableUnits: Unit[];
  unitsWithoutEmail: Unit[];
  emails: string[];
  /** True for several units, whose tenants must not see each other's addresses or names. */
  isBcc: boolean;
}

export function getMailRecipients(units: readonly Unit[]): MailRecipients {
  const reachableUnits = units.filter((unit) => getTenantEmails(unit).length > 0);
  const emailsByLowerCase = new Map(
    reachableUnits.flatMap(getTenantEmails).map((email) => [email.toLowerCase(), email]),
  );
  return {
    reachableUnits,
    unitsWithoutEmail: units.filter((unit) => !reachableUnits.includes(unit)),
    emails: [...emailsByLowerCase.values()],
    isBcc: reachableUnits.length > 1,
  };
}
