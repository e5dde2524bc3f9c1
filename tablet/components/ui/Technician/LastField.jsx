import { useFormikContext } from 'formik';
import { FormField } from '../FormField.jsx';

/** A field whose Enter key submits the form. */
export function LastField(props) {
  const { handleSubmit } = useFormikContext();
  return <FormField enterKeyHint="go" onSubmitEditing={() => handleSubmit()} {...props} />;
}
