import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { Notice } from '../Notice.jsx';
import { bandHeight } from './sizes.js';

/** A notice that is large enough to read in mid-lift. */
export const Band = memo(function Band(props) {
  const layout = useLayout();
  const title = layout.isCompact || props.children ? 'title' : 'figure';
  return (
    <Notice
      {...props}
      role="status"
      sizes={{ iconDp: 40, title, detail: 'strong' }}
      style={[styles.band, bandHeight(layout)]}
    />
  );
});

const styles = StyleSheet.create({ band: { paddingVertical: space.xs } });
