import { createContext } from 'react';

/** True inside invisible content, whose controls a hardware keyboard could otherwise reach. */
export const IsInertContext = createContext(false);
