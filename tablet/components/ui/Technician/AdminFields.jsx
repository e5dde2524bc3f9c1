import { FormField } from '../FormField.jsx';
import { FieldRow } from './FieldRow.jsx';
import { LastField } from './LastField.jsx';

export const NO_ADMIN = { email: '', password: '' };

export function AdminFields() {
  return (
    <FieldRow>
      <FormField name="email" label="Admin email" icon="mail-outline" inputMode="email" />
      <LastField name="password" label="Admin password" icon="lock-closed-outline" secret />
    </FieldRow>
  );
}
