import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

const SIZES = { iconDp: 28, title: 'strong', detail: 'caption' };

/** A message in the flow of a screen: what happened, then what to do. Children go at its end. */
export function Notice({
  tone = 'info',
  icon,
  title,
  detail,
  sizes = SIZES,
  style,
  children,
  ...props
}) {
  const { text, ground, icon: toneIcon } = tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: ground }, style]}
      {...props}
    >
      <Icon name={icon ?? toneIcon} color={text} size={sizes.iconDp} />
      <View style={styles.words}>
        <AppText variant={sizes.title} color={text}>
          {title}
        </AppText>
        {Boolean(detail) && (
          <AppText variant={sizes.detail} color={text}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.md - space.xs,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
