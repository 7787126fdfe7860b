import { containsKhmer } from '@super-delivery/domain';
import { Children } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  colors,
  khmerTextStyles,
  latinTextStyles,
  MAX_FONT_SCALE,
  type ColorName,
  type TextVariant,
} from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** The font and line height follow the script of the text, not the language setting. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...props
}: AppTextProps) {
  const isKhmer = Children.toArray(props.children).some(
    (child) => typeof child === 'string' && containsKhmer(child),
  );
  const textStyle = (isKhmer ? khmerTextStyles : latinTextStyles)[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
