// Cuts the Ionicons font to the icons that frontend/src names. Run it when `IconName` lacks an icon that you need.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import allGlyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import subsetFont from 'subset-font';
import { ROOT_DIRECTORY } from '../paths';
import { runScript } from './run-script';

const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend/src');
const FONT_PATH = require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');

/** Every quoted word in the app's source, with its outline variant, which the tab bar derives. */
function listCandidateNames(): Set<string> {
  const words = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .flatMap(
      (fileName) =>
        readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
    );
  return new Set(words.flatMap((word) => [word, `${word}-outline`]));
}

runScript(async () => {
  const names = listCandidateNames();
  const glyphs = Object.entries(allGlyphs).filter(([name]) => names.has(name));
  const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
  const font = await subsetFont(readFileSync(FONT_PATH), characters, { targetFormat: 'sfnt' });
  writeFileSync(path.join(ROOT_DIRECTORY, 'frontend/assets/icons.ttf'), font);
  writeFileSync(
    path.join(ROOT_DIRECTORY, 'frontend/assets/icons.json'),
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
  console.log(`Wrote ${glyphs.length} icons in ${font.length} bytes.`);
});
