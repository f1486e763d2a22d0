import { createContext } from 'react';

/** Lets a chart, map or drag list disable the enclosing `Screen`'s scrolling during its gesture. */
export const ScrollLockContext = createContext<(isLocked: boolean) => void>(() => undefined);
