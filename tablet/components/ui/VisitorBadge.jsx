import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space } from '../../constants/theme.js';
import { useServices } from '../../context/ServicesContext.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStore } from '../../hooks/useStore.js';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';

/** Who the workout will be saved for, and the way back to Login. */
export function VisitorBadge() {
  const { visit } = useServices();
  const user = useStore(visit, ({ visitor }) => visitor?.user);
  const { t } = useLocale();
  const { isPortrait } = useLayout();
  return (
    <View style={styles.badge}>
      <Icon name={user ? 'person-circle' : 'eye-off-outline'} size={32} color={colors.ocean} />
      <AppText
        variant="strong"
        numberOfLines={1}
        style={[styles.name, user && isPortrait && styles.short]}
      >
        {user?.name ?? t('setup.visitor.anonymous')}
      </AppText>
      <Button
        kind="quiet"
        label={user ? t('setup.visitor.notMe') : t('setup.visitor.logIn')}
        onPress={() => visit.end()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    ...shadow,
  },
  name: { maxWidth: 216, marginLeft: space.sm },
  short: { maxWidth: 150 },
});
