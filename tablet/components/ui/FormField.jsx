import { useField } from 'formik';
import { TextField } from './TextField.jsx';

/** A TextField bound to the enclosing Formik form's value `name`. */
export function FormField({ name, ...props }) {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={setValue}
      onBlur={() => setTouched(true)}
      {...props}
    />
  );
}
