const { readFileSync } = require('node:fs');

/** Gives a backend import the value that the bundler's loader does: bytes for a font, text for a stylesheet. */
module.exports = {
  process(sourceText, sourcePath) {
    const value = sourcePath.endsWith('.css')
      ? JSON.stringify(sourceText)
      : `new Uint8Array(Buffer.from('${readFileSync(sourcePath, 'base64')}', 'base64'))`;
    return { code: `module.exports = ${value};` };
  },
};
