import { SCAM_PATTERNS, SCAM_SIGNALS, type ScamSignal } from './scam-patterns';

const NUMBER = String.raw`(?<![\d.,])[1-9]\d{0,8}(?:[ .,]\d{3}){0,3}(?:[.,]\d\d?)?(?: ?k\b)?`;
const CURRENCY = String.raw`(?:[€$£₦]|(?<![a-z])(?:euros?|eur|dollars?|usd|pounds|gbp|chf|f? ?cfa|xof|xaf|francs|nairas?|ngn|cedis|ghs|dirhams?|dinars?|shillings|ksh)(?![a-z]))`;
const AMOUNT = new RegExp(`${NUMBER} ?${CURRENCY}|${CURRENCY} ?${NUMBER}`, 'g');

function compileWordPatterns(patterns: RegExp[]): RegExp[] {
  return patterns.map((pattern) => new RegExp(String.raw`\b(?:${pattern.source})\b`, 'g'));
}

const HARMLESS_PATTERNS = compileWordPatterns(SCAM_PATTERNS.harmless);
const SIGNAL_PATTERNS = SCAM_SIGNALS.map((signal) => ({
  signal,
  patterns: compileWordPatterns(SCAM_PATTERNS[signal]),
}));

/** Converts `text` to the form that `SCAM_PATTERNS` describes. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/['`‘’ʼ*_"]|(?<=[a-z])\p{Pd}(?=[a-z])/gu, ' ')
    .replace(/\p{Pd}/gu, '-')
    .replace(AMOUNT, ' AMOUNT ')
    .replace(/[^\S\n]+/g, ' ');
}

export function findScamSignals(text: string): ScamSignal[] {
  const remainingText = HARMLESS_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, ';'),
    normalizeText(text),
  );
  return SIGNAL_PATTERNS.filter(({ patterns }) =>
    patterns.some((pattern) => remainingText.search(pattern) >= 0),
  ).map(({ signal }) => signal);
}

/** For text that a professional wrote. It is evaluated on read, so a new pattern covers old text. */
export function hasSafetyWarning(...texts: (string | null)[]): boolean {
  return texts.some((text) => text !== null && findScamSignals(text).length > 0);
}
