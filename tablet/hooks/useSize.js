import { useState } from 'react';

/** A view's `{ width, height }`, null until measured, and the `onLayout` that measures it. */
export function useSize() {
  const [size, setSize] = useState(null);
  const onLayout = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });
  return [size, onLayout];
}
