import { createContext } from 'preact';
import { texts } from './translations/locale.ts';

export const GreetingContext = createContext(texts.greeting);
