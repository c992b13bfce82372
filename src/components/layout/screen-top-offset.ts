import { createContext } from 'react';

/** The distance from the top of the window to the top of every screen, while a bar lies above the navigator. */
export const ScreenTopOffsetContext = createContext(0);
