import { useContext, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, space, target, type } from '../../constants/theme.js';
import { TouchContext } from '../../context/TouchContext.jsx';
import { useLocale } from '../../hooks/useLocale.js';
import { useOneAtATime } from '../../hooks/useOneAtATime.js';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';

/** A labelled input. A `secret` one is masked and has an eye that shows it. */
export function TextField({
  label,
  icon,
  unit,
  hint,
  error,
  secret = false,
  style,
  onChangeText,
  onBlur,
  onSubmitEditing,
  ...inputProps
}) {
  const { t } = useLocale();
  const touches = useContext(TouchContext);
  const [isShown, setShown] = useState(false);
  const [isFocused, setFocused] = useState(false);
  // An emptied field is about to take another secret, perhaps another person's.
  const isEmpty = !inputProps.value;
  const [wasEmpty, setWasEmpty] = useState(isEmpty);
  if (isEmpty !== wasEmpty) {
    setWasEmpty(isEmpty);
    if (isEmpty) setShown(false);
  }
  const isMasked = secret && !isShown;

  // The keyboard's Go lies outside the tap guard. A doubled one has no typing in between.
  const hasNewText = useRef(false);
  const submit = useOneAtATime((event) => {
    if (touches.isGuarded() && !hasNewText.current) return undefined;
    hasNewText.current = false;
    return onSubmitEditing?.(event);
  });

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {icon && <Icon name={icon} color={colors.muted} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          // The tablet is shared, so its keyboard must not learn or suggest what people type.
          autoComplete="off"
          autoCorrect={false}
          autoCapitalize="none"
          importantForAutofill="no"
          disableFullscreenUI
          secureTextEntry={isMasked}
          placeholderTextColor={colors.muted}
          // Urbanist's mask is a row of specks; the system font's dots can be counted.
          style={[styles.input, !isMasked && styles.lettering]}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          onChangeText={(text) => {
            // The keyboard lies outside the app, so typing is reported as a touch here.
            touches.report();
            hasNewText.current = true;
            onChangeText(text);
          }}
          onSubmitEditing={submit}
          {...inputProps}
        />
        {unit && (
          <AppText color={colors.muted} style={styles.unit}>
            {unit}
          </AppText>
        )}
        {secret && (
          <Button
            kind="quiet"
            iconOnly
            icon={isShown ? 'eye-off-outline' : 'eye-outline'}
            label={isShown ? t('common.hideTyped') : t('common.showTyped')}
            onPress={() => setShown(!isShown)}
          />
        )}
      </View>
      {Boolean(error || hint) && (
        <AppText
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? colors.coralDeep : colors.muted}
        >
          {error || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    backgroundColor: colors.field,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.line,
  },
  focused: { borderColor: colors.blue },
  invalid: { borderColor: colors.coralDeep },
  input: {
    flex: 1,
    minWidth: 0,
    marginRight: space.sm,
    minHeight: target.regular,
    fontSize: type.body.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  lettering: { fontFamily: type.body.fontFamily },
  unit: { paddingRight: space.md },
});
