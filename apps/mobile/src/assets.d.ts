// Metro resolves an imported asset to its ID in the asset registry.
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
