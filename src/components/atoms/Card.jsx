import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { useStyles } from '@context/ThemeContext';

import { createStyles } from './Card.styles';
import { Divider } from './Divider';

/** Holds rows separated by dividers or, with isPadded, free content. */
export function Card({ isPadded = false, style, children, ...viewProps }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && !isPadded && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
