import { useColorScheme } from 'react-native';

// The colours of global.css that are needed as props, where a class can't reach.

const light = {
    canvas: '#ffffff',
    surface: '#f5f8fa',
    line: '#e0e0e0',
    fieldLine: '#8f8f8f',
    ink: '#11181c',
    inkQuiet: '#727272',
    brand: '#1572cc',
    brandFill: '#1572cc',
    onFill: '#ffffff',
    danger: '#d92d2d',
    star: '#c88009',
};

export type Palette = typeof light;

const dark: Palette = {
    ...light,
    canvas: '#151718',
    surface: '#1e2426',
    line: '#2d3438',
    fieldLine: '#6b7479',
    ink: '#ecedee',
    inkQuiet: '#8a9297',
    brand: '#3294f0',
    danger: '#e46b6b',
    star: '#f5a623',
};

export const PALETTES = { light, dark };

/** The colours for the system's light or dark setting. */
export function usePalette(): Palette {
    return useColorScheme() === 'dark' ? dark : light;
}
