import { getToday } from '../domain/dates';
import type { Portfolio } from '../domain/portfolio';
import { useServices } from '../providers/servicesContext';
import { insertIntoChain, removeFromChain } from '../services/renewalLinks';
import { readPortfolio } from '../storage/portfolioReader';

import { useWrite } from './useWrite';

interface RenewalLinks {
  /** For use after a write, when the portfolio that was rendered is out of date. */
  readCurrentPortfolio: () => Promise<Portfolio>;
  link: (ids: { inspectionId: string; chainMemberId: string }) => Promise<void>;
  unlink: (inspectionId: string) => Promise<void>;
}

export function useRenewalLinks(): RenewalLinks {
  const { database } = useServices();
  return {
    readCurrentPortfolio: () => database.read((db) => readPortfolio(db, getToday())),
    link: useWrite((_services, { inspectionId, chainMemberId }) =>
      database.write((db) => insertIntoChain(db, inspectionId, chainMemberId)),
    ),
    unlink: useWrite((_services, id) => database.write((db) => removeFromChain(db, id))),
  };
}
