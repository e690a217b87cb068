/** The text colour and the box classes of each status tone. */
export const TONES = {
  neutral: { color: 'foreground-secondary', boxClasses: 'border-border bg-surface-inset' },
  info: { color: 'info', boxClasses: 'border-info/60 bg-info-tint' },
  success: { color: 'primary', boxClasses: 'border-primary/60 bg-primary-tint' },
  warning: { color: 'warning', boxClasses: 'border-warning/60 bg-warning-tint' },
  error: { color: 'error', boxClasses: 'border-error/60 bg-error-tint' },
  tertiary: { color: 'tertiary', boxClasses: 'border-tertiary/60 bg-tertiary-tint' },
} as const;

export type Tone = keyof typeof TONES;
