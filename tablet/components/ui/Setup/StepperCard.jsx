import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { StepButtons } from '../StepButtons.jsx';

/** The frame of the stepper `name`: its title, its value as children, a caption, minus and plus. */
export function StepperCard({ name, title, icon, caption, error, small, children, ...steps }) {
  const { t } = useLocale();
  const shownTitle = title ?? t(`setup.stepper.${name}`);
  return (
    <Card role="group" aria-label={shownTitle} style={styles.card}>
      <View style={styles.top}>
        <Icon name={icon} color={colors.ocean} size={28} />
        <AppText variant="heading">{shownTitle}</AppText>
      </View>
      <View style={styles.value}>
        {children}
        <AppText
          variant="caption"
          align="center"
          role={error ? 'alert' : undefined}
          color={error ? colors.coralDeep : colors.muted}
          style={[styles.caption, !small && styles.twoLines]}
        >
          {error ?? caption}
        </AppText>
      </View>
      <StepButtons
        lowerLabel={t(`setup.decrease.${name}`)}
        raiseLabel={t(`setup.increase.${name}`)}
        large={!small}
        {...steps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: space.md, gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  value: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  caption: { paddingHorizontal: space.xs },
  twoLines: { minHeight: 44 },
});
