/** The text colour and the box classes of each status tone. */
export const TONES = {
  neutral: { color: 'foreground-secondary', boxClasses: 'border-border bg-surface-inset' },
  info: { color: 'info', boxClasses: 'border-info/60 bg-info/[0.08]' },
  success: { color: 'primary', boxClasses: 'border-primary/60 bg-primary/[0.08]' },
  warning: { color: 'warning', boxClasses: 'border-warning/60 bg-warning/[0.08]' },
  error: { color: 'error', boxClasses: 'border-error/60 bg-error/[0.08]' },
  tertiary: { color: 'tertiary', boxClasses: 'border-tertiary/60 bg-tertiary/[0.08]' },
} as const;

export type Tone = keyof typeof TONES;
