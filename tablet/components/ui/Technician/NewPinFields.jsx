import { PIN_DIGITS } from '@gym-station/core/limits';
import { FormField } from '../FormField.jsx';
import { FieldRow } from './FieldRow.jsx';
import { LastField } from './LastField.jsx';

const PIN_INPUT = { icon: 'keypad-outline', inputMode: 'numeric', secret: true };

export function NewPinFields() {
  return (
    <FieldRow>
      <FormField
        name="pin"
        label="New PIN"
        hint={`${PIN_DIGITS.min} to ${PIN_DIGITS.max} digits`}
        {...PIN_INPUT}
      />
      <LastField name="pinAgain" label="Repeat the PIN" {...PIN_INPUT} />
    </FieldRow>
  );
}
