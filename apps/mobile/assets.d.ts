// Metro resolves an imported asset file to a numeric module id.
declare module "*.db" {
  const assetModuleId: number;
  export default assetModuleId;
}

declare module "*.ttf" {
  const assetModuleId: number;
  export default assetModuleId;
}

declare module "*.png" {
  const assetModuleId: number;
  export default assetModuleId;
}
