// Copies Poppins to assets/fonts under its PostScript names, by which Android finds a font file.
import { copyFileSync, mkdirSync } from 'node:fs';

const PACKAGE_DIRECTORY = 'node_modules/@expo-google-fonts/poppins';
const OUTPUT_DIRECTORY = 'assets/fonts';
const WEIGHTS = { Regular: 400, Medium: 500, SemiBold: 600, Bold: 700 };

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [style, weight] of Object.entries(WEIGHTS)) {
  copyFileSync(
    `${PACKAGE_DIRECTORY}/${weight}${style}/Poppins_${weight}${style}.ttf`,
    `${OUTPUT_DIRECTORY}/Poppins-${style}.ttf`,
  );
}
copyFileSync(`${PACKAGE_DIRECTORY}/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/Poppins-LICENSE.txt`);
