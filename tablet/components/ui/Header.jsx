import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme.js';
import { useLocale } from '../../hooks/useLocale.js';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';

/** A screen's title, with its actions as children. */
export function Header({ title, subtitle, onBack, backLabel, children }) {
  const { t } = useLocale();
  return (
    <View style={styles.header}>
      {onBack && (
        <Button
          kind="secondary"
          iconOnly
          icon="arrow-back"
          label={backLabel ?? t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        <AppText variant="title" role="heading" aria-level={1} numberOfLines={1}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="label" color={colors.muted} numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
});
