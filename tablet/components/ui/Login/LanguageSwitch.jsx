import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../constants/theme.js';
import { useServices } from '../../../context/ServicesContext.jsx';
import { useLocale } from '../../../hooks/useLocale.js';
import { AppText } from '../AppText.jsx';
import { Choice } from '../Choice.jsx';

/** Each language under its own name, so that anyone can find theirs. */
export function LanguageSwitch() {
  const { t, language } = useLocale();
  const { locale } = useServices();

  return (
    <View role="radiogroup" aria-label={t('login.language')} style={styles.languages}>
      {locale.languages.map(({ code, name }) => (
        <Choice
          key={code}
          isChosen={code === language}
          onPress={() => locale.choose(code)}
          style={[styles.language, code === language && styles.chosen]}
        >
          <AppText variant="label" color={code === language ? colors.night : colors.onDark}>
            {name}
          </AppText>
        </Choice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  languages: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  language: {
    borderRadius: radius.pill,
    backgroundColor: 'transparent',
    borderColor: colors.onDarkLine,
  },
  chosen: { backgroundColor: colors.card, borderColor: colors.card },
});
