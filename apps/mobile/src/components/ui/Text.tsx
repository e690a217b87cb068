import { tva } from '@gluestack-ui/nativewind-utils/tva';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  wordmark: 'font-bold text-4xl',
  title: 'font-bold text-2xl',
  name: 'font-bold text-xl',
  subtitle: 'font-semibold text-lg',
  heading: 'font-semibold text-base',
  button: 'font-semibold text-md',
  input: 'font-normal text-base',
  strong: 'font-semibold text-sm',
  body: 'font-normal text-sm',
  label: 'font-medium text-xs',
  caption: 'font-normal text-xs',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  'foreground-secondary': 'text-foreground-secondary',
  background: 'text-background',
  primary: 'text-primary',
  'pitch-foreground': 'text-pitch-foreground',
  'pitch-accent': 'text-pitch-accent',
  error: 'text-error',
  warning: 'text-warning',
  info: 'text-info',
  tertiary: 'text-tertiary',
};

const getTextClasses = tva({ variants: { variant: VARIANT_CLASSES, color: COLOR_CLASSES } });

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

export function Text({ variant = 'body', color = 'foreground', className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={getTextClasses({ variant, color, class: className })}
      {...props}
    />
  );
}
