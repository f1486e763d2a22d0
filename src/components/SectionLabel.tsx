import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { fonts } from '../theme/tokens';
import { Text, type TextProps } from './Text';

export const SectionLabel = memo(function SectionLabel({
  color = 'tertiary',
  style,
  ...props
}: TextProps) {
  return (
    <Text role="heading" variant="label" color={color} style={[styles.label, style]} {...props} />
  );
});

const styles = StyleSheet.create({
  label: { fontFamily: fonts.semiBold, letterSpacing: 0.9, textTransform: 'uppercase' },
});
