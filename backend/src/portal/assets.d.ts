// The bundler imports a font as its bytes and a stylesheet as its text.
declare module '*.ttf' {
  const bytes: Uint8Array;
  export default bytes;
}

declare module '*.css' {
  const text: string;
  export default text;
}
