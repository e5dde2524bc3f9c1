import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme.js';
import { useLayout } from '../../hooks/useLayout.js';
import { AppText } from './AppText.jsx';

/** A labelled figure with its unit, read out as one phrase. */
export const Stat = memo(function Stat({ label, value, unit, onDark, small, style, children }) {
  const [strong, soft] = onDark ? [colors.onDark, colors.onDark] : [colors.ink, colors.muted];
  const { isCompact } = useLayout();
  return (
    <View role="group" aria-label={label} style={[styles.stat, style]}>
      <AppText variant="label" color={soft} numberOfLines={1}>
        {label}
      </AppText>
      <AppText
        variant={small || isCompact ? 'title' : 'figure'}
        color={strong}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
        <AppText variant="strong" color={soft}>
          {unit && ` ${unit}`}
        </AppText>
      </AppText>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({ stat: { flexGrow: 1 } });
