// Metro imports an asset as the number under which it is registered.
declare module '*/icons.ttf' {
  const assetId: number;
  export default assetId;
}
