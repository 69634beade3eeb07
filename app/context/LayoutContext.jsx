import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from './ServicesContext';
import { getWindowLayout } from '../utils/layout/getWindowLayout';

const LayoutContext = createContext(null);

export function LayoutProvider({ children }) {
  const { posture } = useServices();
  const { width, height } = useWindowDimensions();
  const [fold, setFold] = useState(null);

  useEffect(() => posture.onChange(setFold), [posture]);

  const layout = useMemo(() => getWindowLayout({ width, height }, fold), [width, height, fold]);
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

/** Returns the WindowLayout (see utils/layout/getWindowLayout.js). */
export function useLayout() {
  return useContext(LayoutContext);
}
