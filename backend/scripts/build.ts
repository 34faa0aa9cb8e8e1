import { rmSync } from 'node:fs';
import path from 'node:path';
import { bundleFunctions } from './bundle-functions';

const outputDirectory = path.resolve(__dirname, '../dist');

rmSync(outputDirectory, { recursive: true, force: true });
void bundleFunctions(outputDirectory).then(() => console.log(`Bundled the functions into ${outputDirectory}`));
