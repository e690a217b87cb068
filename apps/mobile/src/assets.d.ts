// Metro resolves an imported asset to its ID in the asset registry.
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

declare module '*.zip' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
