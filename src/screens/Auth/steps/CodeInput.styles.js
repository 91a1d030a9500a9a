import { StyleSheet } from 'react-native';

import { createStyles as createInputStyles } from '@components/molecules/InputFrame.styles';
import { typography } from '@themes/typography';

const { fontFamily, fontSize } = typography.headline;

export const createStyles = (colors) =>
  StyleSheet.create({
    code: { ...createInputStyles(colors).text, fontFamily, fontSize, letterSpacing: 4, textAlign: 'center' },
  });
