import type { Language } from '../domain/entities';

/** Each language under its own name, so that it can be found whichever language is set. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'ja', label: '日本語' },
  { value: 'es', label: 'Español' },
];
