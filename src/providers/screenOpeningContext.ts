import { createContext } from 'react';

/** True in the first frame of a pushed screen, which shows only its header. */
export const IsScreenOpeningContext = createContext(false);
