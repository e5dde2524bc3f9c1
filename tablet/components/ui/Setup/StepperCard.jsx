import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { StepButtons } from '../StepButtons.jsx';

/** The frame of a stepper: its name, its value as children, a caption, and minus and plus. */
export function StepperCard({ title, icon, caption, error, small = false, children, ...steps }) {
  return (
    <Card role="group" aria-label={title} style={[styles.card, small && styles.small]}>
      <View style={styles.top}>
        <Icon name={icon} color={colors.ocean} size={28} />
        <AppText variant="heading">{title}</AppText>
      </View>
      <View style={styles.value}>
        {children}
        <AppText
          variant="caption"
          align="center"
          role={error ? 'alert' : undefined}
          color={error ? colors.coralDeep : colors.muted}
          style={!small && styles.caption}
        >
          {error ?? caption}
        </AppText>
      </View>
      <StepButtons name={title.toLowerCase()} large={!small} {...steps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: space.sm },
  small: { padding: space.md },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  value: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  caption: { minHeight: 44 },
});
