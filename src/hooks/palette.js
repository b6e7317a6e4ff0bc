import { createContext, useContext } from 'react';
import { PALETTES } from '../constants';

export const PaletteContext = createContext(PALETTES.light);

export const usePalette = () => useContext(PaletteContext);
