import { UNTOUCHED_SCREEN_MS, UNTOUCHED_TECHNICIAN_MS } from '@gym-station/core/limits';
import { useState } from 'react';
import { NewPinForm } from '../components/ui/Pin/NewPinForm.jsx';
import { PinPad } from '../components/ui/Pin/PinPad.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { useUntouched } from '../hooks/useUntouched.js';

export function PinScreen() {
  const { technician } = useServices();
  const [isForgotten, setIsForgotten] = useState(false);
  // The admin may have to be fetched, or look the password up.
  useUntouched(isForgotten ? UNTOUCHED_TECHNICIAN_MS : UNTOUCHED_SCREEN_MS, technician.close);

  return isForgotten ? (
    <NewPinForm onBack={() => setIsForgotten(false)} />
  ) : (
    <PinPad onForgotten={() => setIsForgotten(true)} />
  );
}
