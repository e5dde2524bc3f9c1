import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../../constants/theme.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { bandHeight } from './sizes.js';

/** A notice that is large enough to read in mid-lift. Children go at its end. */
export const Band = memo(function Band({ tone, icon, title, detail, testID, children }) {
  const layout = useLayout();
  const { text, ground } = tones[tone];
  return (
    <View
      role="status"
      testID={testID}
      style={[styles.band, bandHeight(layout), { backgroundColor: ground }]}
    >
      <Icon name={icon} color={text} size={40} />
      <View style={styles.words}>
        <AppText variant={layout.isCompact || children ? 'title' : 'figure'} color={text}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="strong" color={text}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
