import { Children } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { Announcement } from './Announcement';
import { TYPE, type ColorName } from './theme';
import { useColors } from './use-colors';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** The system text size scales every variant up to this size, so that a long word fits 320 pt. */
const MAX_SCALED_FONT_SIZE = 48;

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  const isAlert = props.role === 'alert';
  return (
    <>
      <NativeText
        maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / TYPE[variant].fontSize}
        {...props}
        style={[TYPE[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      />
      {(isAlert || props['aria-live']) && (
        <Announcement message={Children.toArray(props.children).join('')} isAlert={isAlert} />
      )}
    </>
  );
}

export function SecondaryText(props: Omit<TextProps, 'variant' | 'color'>) {
  return <Text variant="small" color="textMuted" {...props} />;
}
