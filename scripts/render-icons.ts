import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import sharp from 'sharp';

// Renders assets/icons from assets/brand/mark.svg. Run it after changing the mark.

const ASSETS = resolve(__dirname, '../assets');
const BRAND_BLUE = '#208aef';
const CANVAS_PX = 1024;

/** At this density the mark is 2,048 pixels wide. Android crops its margin; the other icons are cut to match. */
const DENSITY_DPI = 144;
const CROP = { left: 304, top: 304, width: 1440, height: 1440 };

async function main(): Promise<void> {
    const output = (name: string): string => join(ASSETS, 'icons', name);
    const mark = sharp(join(ASSETS, 'brand/mark.svg'), { density: DENSITY_DPI });
    const onBlue = mark.clone().extract(CROP).flatten({ background: BRAND_BLUE });

    mkdirSync(output(''), { recursive: true });
    await mark.clone().resize(CANVAS_PX).toFile(output('mark.png'));
    await onBlue.clone().resize(CANVAS_PX).toFile(output('icon.png'));
    await onBlue.clone().resize(64).toFile(output('favicon.png'));
}

void main();
