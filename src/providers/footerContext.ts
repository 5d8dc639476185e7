import { createContext } from 'react';

/** The screen in sight reports its footer's height, so that the snackbar can clear it. */
export const ReportFooterHeightContext = createContext<(height: number) => void>(() => undefined);

/** The measured height of the enclosing screen's footer. */
export const FooterHeightContext = createContext(0);

/** Known before the footer is measured, and so does not render its readers again. */
export const HasFooterContext = createContext(false);
