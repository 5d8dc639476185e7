import { createContext } from 'react';

/** The screen in sight reports its footer's height, so that the snackbar can clear it. */
export const ReportFooterHeightContext = createContext<(height: number) => void>(() => undefined);
