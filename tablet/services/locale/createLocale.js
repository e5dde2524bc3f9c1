// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { createStore } from '../store.js';
import { createFormat } from './format.js';

const FALLBACK = { language: 'en', weightUnit: 'kg' };

function createTranslator(translations) {
  const resources = Object.entries(translations).map(([code, words]) => [
    code,
    { translation: words },
  ]);
  const translator = createInstance();
  translator.init({
    resources: Object.fromEntries(resources),
    fallbackLng: FALLBACK.language,
    initAsync: false,
    // The words are drawn as text or spoken, and never parsed as HTML.
    interpolation: { escapeValue: false },
  });
  return translator;
}

/** A lookup takes as long as drawing its text, so words that take no values are looked up once. */
function keepingPlainWords(translate) {
  const kept = {};
  return (key, values) => (values ? translate(key, values) : (kept[key] ??= translate(key)));
}

/**
 * The language and weight unit in force, with the words that follow from them. A choice on Login
 * comes first and lasts for one visit; then the member's own, the gym's, and the device's.
 */
export function createLocale({ translations, deviceLanguages, station, visit }) {
  const translator = createTranslator(translations);
  const { getState, setState, subscribe } = createStore({});
  let chosenLanguage = null;

  function update() {
    const user = visit.getState().visitor?.user;
    const gym = station.getState().machine?.gym;
    const wanted = [chosenLanguage, user?.language, gym?.language, ...deviceLanguages()];
    const language = wanted.find((code) => code in translations) ?? FALLBACK.language;
    const weightUnit = user?.weightUnit ?? gym?.weightUnit ?? FALLBACK.weightUnit;

    const current = getState();
    if (language === current.language && weightUnit === current.format.weightUnit) return;
    const t = keepingPlainWords(translator.getFixedT(language));
    const describeError = ({ code, retryAfterS }) =>
      t([`errors.${code}`, 'errors.unknown'], { seconds: retryAfterS });
    setState({ language, t, describeError, format: createFormat(t, weightUnit) });
  }

  /** Null withdraws the choice. */
  function choose(language) {
    chosenLanguage = language;
    update();
  }

  let lastVisitor = null;
  visit.subscribe(({ visitor }) => {
    if (lastVisitor && visitor !== lastVisitor) chosenLanguage = null;
    lastVisitor = visitor;
    update();
  });
  station.subscribe(update);
  update();

  const languages = Object.keys(translations).map((code) => ({
    code,
    name: translator.t('format.languageName', { lng: code }),
  }));

  return { getState, subscribe, languages, choose };
}
