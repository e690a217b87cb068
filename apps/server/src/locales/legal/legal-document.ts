import type { Language } from '@lucarne/contracts';

interface LegalText {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs?: string[]; items?: string[] }[];
  /** The support address follows it. */
  contact: string;
}

export type LegalDocument = Record<Language, LegalText>;
